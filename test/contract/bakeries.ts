import { DAY_MS } from '@loafbook/core/calendar';
import { ROLES } from '@loafbook/core/permissions';

import { createBakery, inviteMember, signIn, type SignedInAccount } from '../../dev/api/accounts';
import { MemberClient } from '../../dev/api/memberClient';
import { createStockedBakery, updateMember } from '../support/stockedBakery';
import { countFulfilled, summarizeResults, type GetServer } from './context';

const NOT_A_MEMBER = { status: 403, code: 'not_a_member' };
const INVALID_INVITE = { status: 400, code: 'invalid_invite' };

function redeemCode(account: SignedInAccount, code: string) {
  return account.client.post('/invites/redeem', { code });
}

export function describeBakeries(getServer: GetServer) {
  async function createCashierInvite() {
    const { owner } = await createBakery(getServer());
    const { code } = await owner.post<{ code: string }>('/invites', { role: 'cashier' });
    return { owner, code };
  }

  it('creates a bakery with a store and an owner', async () => {
    const options = { name: 'Golden Crust', outletName: 'Factory', memberName: 'Ada' };
    const { owner, bakeryId, outletId, memberId } = await createBakery(getServer(), options);
    expect((await owner.pullAll()).changes.map((change) => change.row)).toMatchObject([
      { id: bakeryId, name: 'Golden Crust', currency: 'NGN', timeZone: 'Africa/Lagos' },
      { id: outletId, bakeryId, name: 'Factory', kind: 'store' },
      { id: memberId, bakeryId, name: 'Ada', role: 'owner', active: true },
    ]);
  });

  it('refuses to sync an account that has no bakery', async () => {
    const { client } = await signIn(getServer());
    await expect(client.get('/sync')).rejects.toMatchObject(NOT_A_MEMBER);
  });

  it('requires X-Bakery-Id only from an account in several bakeries', async () => {
    const { client } = await signIn(getServer());
    await client.post('/bakeries', { name: 'First', outletName: 'Store' });
    await expect(client.get('/sync')).resolves.toHaveProperty('cursor');

    await client.post('/bakeries', { name: 'Second', outletName: 'Store' });
    await expect(client.get('/sync')).rejects.toMatchObject({ code: 'bakery_required' });
  });

  it('refuses the X-Bakery-Id of another bakery', async () => {
    const [own, other] = [await createBakery(getServer()), await createBakery(getServer())];
    const identity = { ...own.owner.identity, bakeryId: other.bakeryId };
    const client = new MemberClient(getServer().url, identity);

    await expect(client.pullPage()).rejects.toMatchObject(NOT_A_MEMBER);
    await expect(client.pushRecords([])).rejects.toMatchObject(NOT_A_MEMBER);
    await expect(client.get('/reports/stock')).rejects.toMatchObject(NOT_A_MEMBER);
    await expect(client.post('/invites', { role: 'owner' })).rejects.toMatchObject(NOT_A_MEMBER);
  });

  it("rejects a record that refers to another bakery's rows", async () => {
    const other = await createStockedBakery(getServer());
    const { owner } = await createBakery(getServer());
    expect(summarizeResults(await owner.pushRecords([other.createSale(1)]))).toEqual(['not_found']);
  });

  it("leaves another bakery's row with the same id unchanged", async () => {
    const [own, other] = [await createBakery(getServer()), await createBakery(getServer())];
    await own.owner.saveRecord('outlet.save', {
      outletId: other.outletId,
      name: 'Van',
      kind: 'van',
    });
    expect((await other.owner.pullAll()).books.listRows('outlet')).toMatchObject([
      { name: 'Store' },
    ]);
  });

  it('refuses a deactivated member', async () => {
    const { owner } = await createBakery(getServer());
    const cashier = await inviteMember(getServer(), owner, 'cashier');
    await updateMember(getServer(), cashier, { active: false });

    await expect(cashier.pullPage()).rejects.toMatchObject(NOT_A_MEMBER);
    await expect(cashier.get('/memberships')).resolves.toEqual({ memberships: [] });
  });

  it("adds a member with the invite's role and outlet, and logs the change", async () => {
    const { owner, outletId } = await createBakery(getServer());
    const { cursor } = await owner.pullAll();
    const cashier = await inviteMember(getServer(), owner, 'cashier', { outletId });
    expect((await owner.pullAll({ since: cursor })).changes).toMatchObject([
      { kind: 'member', id: cashier.identity.memberId, row: { role: 'cashier', outletId } },
    ]);
  });

  it.each(ROLES.filter((role) => role !== 'owner'))(
    'forbids the %s role to invite',
    async (role) => {
      const { owner } = await createBakery(getServer());
      const member = await inviteMember(getServer(), owner, role);
      await expect(member.post('/invites', { role })).rejects.toThrow('403 forbidden');
    }
  );

  it("refuses an invite to another bakery's outlet", async () => {
    const [own, other] = [await createBakery(getServer()), await createBakery(getServer())];
    const request = own.owner.post('/invites', { role: 'cashier', outletId: other.outletId });
    await expect(request).rejects.toThrow('400 invalid_request: outletId');
  });

  it('ignores case, spaces and dashes in an invite code', async () => {
    const { code } = await createCashierInvite();
    const typedCode = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();
    const membership = await redeemCode(await signIn(getServer()), typedCode);
    expect(membership).toMatchObject({ role: 'cashier' });
  });

  it('admits one of several accounts that redeem an invite concurrently', async () => {
    const { owner, code } = await createCashierInvite();
    const accounts = await Promise.all([1, 2, 3, 4].map(() => signIn(getServer())));

    expect(await countFulfilled(accounts.map((account) => redeemCode(account, code)))).toBe(1);
    expect((await owner.pullAll()).books.listRows('member')).toHaveLength(2);
  });

  it('keeps an invite that an existing member tries to redeem', async () => {
    const { owner, code } = await createCashierInvite();
    await expect(owner.post('/invites/redeem', { code })).rejects.toThrow('409 already_a_member');
    await expect(redeemCode(await signIn(getServer()), code)).resolves.toHaveProperty('memberId');
  });

  it('expires an invite after seven days', async () => {
    const { code } = await createCashierInvite();
    getServer().clock.advanceTime(7 * DAY_MS);
    await expect(redeemCode(await signIn(getServer()), code)).rejects.toMatchObject(INVALID_INVITE);
  });

  it('limits wrong invite codes per account', async () => {
    const { code } = await createCashierInvite();
    const account = await signIn(getServer());
    await Promise.allSettled(Array.from({ length: 10 }, () => redeemCode(account, 'WRONG')));
    await expect(redeemCode(account, code)).rejects.toMatchObject({ code: 'rate_limited' });
  });
}
