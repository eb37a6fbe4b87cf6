import { createBakery } from '../../dev/api/accounts';
import { createBaseBakery } from '../permissions/baseBakery';
import { JPEG_BASE64 } from '../support/sampleJpeg';
import { savePhoto } from '../support/savePhoto';
import type { GetServer } from './context';

export function describePhotos(getServer: GetServer) {
  let bakery: Awaited<ReturnType<typeof createBaseBakery>>;
  beforeAll(async () => {
    bakery = await createBaseBakery(getServer());
  });

  it("serves a product's photo to a Cashier", async () => {
    const url = await savePhoto(bakery.owner, bakery.loafId);
    expect(await bakery.actors.cashier.client.get(url)).toEqual({ jpegBase64: JPEG_BASE64 });
  });

  it("hides a material's photo from a Cashier", async () => {
    const url = await savePhoto(bakery.owner, bakery.flourId);
    await expect(bakery.actors.cashier.client.get(url)).rejects.toThrow('404 not_found');
  });

  it('hides a photo from another bakery', async () => {
    const url = await savePhoto(bakery.owner, bakery.loafId);
    const { owner } = await createBakery(getServer());
    await expect(owner.get(url)).rejects.toThrow('404 not_found');
  });

  it('no longer serves a replaced photo', async () => {
    const url = await savePhoto(bakery.owner, bakery.loafId);
    await savePhoto(bakery.owner, bakery.loafId);
    await expect(bakery.owner.get(url)).rejects.toThrow('404 not_found');
  });

  it('rejects bytes that are not a JPEG', async () => {
    const data = { itemId: bakery.loafId, jpegBase64: btoa('<html></html>') };
    await expect(bakery.owner.saveRecord('item.setPhoto', data)).rejects.toThrow('JPEG');
  });

  it.each(['snapshot', 'delta'])('sends the URL but not the bytes in a %s', async (type) => {
    const url = await savePhoto(bakery.owner, bakery.loafId);
    const query = type === 'delta' ? { since: bakery.initialSnapshots.owner.cursor } : {};
    const pagesJson = JSON.stringify((await bakery.owner.pullAll(query)).pages);
    expect(pagesJson).toContain(url);
    expect(pagesJson).not.toContain(JPEG_BASE64);
  });
}
