import { ROW_KINDS } from '@loafbook/core/books/tables';
import { MINUTE_MS } from '@loafbook/core/calendar';
import { hashText } from '@loafbook/server/hashText';
import type { BakeryReader } from '@loafbook/server/store/bakeryStore';

import { createBakery, inviteMember } from '../../dev/api/accounts';
import { createBaseBakery } from '../permissions/baseBakery';
import { downloadArchive, requestArchiveUrl } from '../support/downloadArchive';
import { JPEG_BASE64 } from '../support/sampleJpeg';
import { savePhoto } from '../support/savePhoto';
import type { GetServer } from './context';

export function describeExports(getServer: GetServer) {
  let bakery: Awaited<ReturnType<typeof createBaseBakery>>;
  let files: Record<string, string>;
  beforeAll(async () => {
    bakery = await createBaseBakery(getServer());
    await savePhoto(bakery.owner, bakery.loafId);
    files = await downloadArchive(bakery.owner);
  });

  /** Runs `hook` inside each export's transaction, before it reads a row. */
  function interceptRead(hook: (reader: BakeryReader) => unknown) {
    const store = getServer().store.exports;
    const readExclusively = store.readExclusively.bind(store);
    jest.spyOn(store, 'readExclusively').mockImplementation((bakeryId, callback) =>
      readExclusively(bakeryId, async (reader) => {
        await hook(reader);
        await callback(reader);
      })
    );
  }

  it('has a CSV for each row kind but photos', () => {
    const expected = ROW_KINDS.filter((kind) => kind !== 'photo').map((kind) => `${kind}.csv`);
    expect(Object.keys(files).filter((path) => path.endsWith('.csv'))).toEqual(expected);
  });

  it("names each photo by its item's id", () => {
    expect(files[`photos/${bakery.loafId}.jpg`]).toBe(JPEG_BASE64);
  });

  it('contains no token and no hash column', () => {
    const { token } = bakery.owner.identity;
    const csvFiles = Object.entries(files).filter(([path]) => path.endsWith('.csv'));
    expect(csvFiles.join()).not.toMatch(new RegExp(`${token}|${hashText(token)}|hash|secret`, 'i'));
  });

  it("contains none of another bakery's rows", async () => {
    const { owner } = await createBakery(getServer());
    expect(files['item.csv']).toContain(bakery.loafId);
    expect(JSON.stringify(await downloadArchive(owner))).not.toContain(bakery.loafId);
  });

  it('lists every row once across pages', async () => {
    const { owner } = await createBakery(getServer());
    const data = { category: 'Fuel', amount: 150, date: '2026-01-05' };
    await owner.saveRecords(
      Array.from({ length: 401 }, () => owner.createRecord('expense.add', data))
    );
    const lines = (await downloadArchive(owner))['expense.csv']?.trim().split('\r\n').slice(1);
    expect([lines?.length, new Set(lines).size]).toEqual([401, 401]);
  });

  it('serves a link only once', async () => {
    const url = await requestArchiveUrl(bakery.owner);
    await (await fetch(url)).arrayBuffer();
    expect((await fetch(url)).status).toBe(404);
  });

  it('refuses an expired link', async () => {
    const url = await requestArchiveUrl(bakery.owner);
    const { clock } = getServer();
    const expiryTime = clock.now() + MINUTE_MS;
    jest.spyOn(clock, 'now').mockReturnValue(expiryTime);
    expect((await fetch(url)).status).toBe(404);
  });

  it('refuses the link of an Owner who was deactivated since', async () => {
    const secondOwner = await inviteMember(getServer(), bakery.owner, 'owner');
    const url = await requestArchiveUrl(secondOwner);
    const { memberId } = secondOwner.identity;
    await bakery.owner.saveRecord('member.update', { memberId, active: false });
    expect((await fetch(url)).status).toBe(403);
  });

  it('refuses a second download while one is running', async () => {
    expect.assertions(1);
    await getServer().store.exports.readExclusively(bakery.owner.identity.bakeryId, () =>
      expect(requestArchiveUrl(bakery.owner)).rejects.toThrow('409 export_in_progress')
    );
  });

  it('breaks the connection if a read fails', async () => {
    const url = await requestArchiveUrl(bakery.owner);
    interceptRead((reader) =>
      jest.spyOn(reader, 'scanRows').mockRejectedValue(new Error('Failed'))
    );
    await expect(fetch(url).then((response) => response.arrayBuffer())).rejects.toThrow();
  });
}
