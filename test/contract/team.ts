import { DAY_MS, HOUR_MS, toInstant } from '@loafbook/core/calendar';
import type { SalesReport } from '@loafbook/core/finance/salesReport';
import {
  formatInviteCode,
  type CreateInviteResponse,
  type SyncTime,
} from '@loafbook/core/team/accounts';
import { rebuildCaches } from '@loafbook/server/reports/rebuildCaches';

import { createBakery, generateEmail, inviteMember, signIn } from '../../dev/api/accounts';
import type { MemberClient } from '../../dev/api/memberClient';
import { createStockedBakery } from '../support/stockedBakery';
import { countFulfilled, type GetServer } from './context';

function createInvite(owner: MemberClient) {
  return owner.post<CreateInviteResponse>('/invites', { role: 'cashier' });
}

export function describeOpenInvites(getServer: GetServer) {
  let owner: MemberClient;
  let invite: CreateInviteResponse;

  async function redeemCode(code: string) {
    return (await signIn(getServer())).client.post('/invites/redeem', { code });
  }

  beforeEach(async () => {
    ({ owner } = await createBakery(getServer()));
    invite = await createInvite(owner);
  });

  it('lists an open invite without its code', async () => {
    const { id, expiresAt } = invite;
    expect(await owner.get('/invites')).toEqual({
      invites: [
        { id, role: 'cashier', outletId: null, createdBy: owner.identity.userId, expiresAt },
      ],
    });
  });

  it('omits an expired invite', async () => {
    getServer().clock.advanceTime(7 * DAY_MS);
    expect(await owner.get('/invites')).toEqual({ invites: [] });
  });

  it('refuses the code of a revoked invite', async () => {
    await owner.post('/invites/revoke', { inviteId: invite.id });
    await expect(redeemCode(invite.code)).rejects.toMatchObject({ code: 'invalid_invite' });
  });

  it('refuses to revoke an invite that was redeemed', async () => {
    await redeemCode(invite.code);
    const revocation = owner.post('/invites/revoke', { inviteId: invite.id });
    await expect(revocation).rejects.toMatchObject({ code: 'invalid_invite' });
  });

  it.each([{ active: false }, { role: 'manager' as const }])(
    'invalidates the invites of an owner updated with %j',
    async (edit) => {
      const otherOwner = await inviteMember(getServer(), owner, 'owner');
      await otherOwner.saveRecord('member.update', { memberId: owner.identity.memberId, ...edit });
      await expect(redeemCode(invite.code)).rejects.toMatchObject({ code: 'invalid_invite' });
      expect(await otherOwner.get('/invites')).toEqual({ invites: [] });
    }
  );

  it.each(['/invites/revoke', '/invites/mail'])(
    "%s refuses another bakery's invite",
    async (path) => {
      const { owner: otherOwner } = await createBakery(getServer());
      const body = { inviteId: invite.id, code: invite.code, email: generateEmail() };
      await expect(otherOwner.post(path, body)).rejects.toMatchObject({ code: 'invalid_invite' });
    }
  );

  it('refuses a manager', async () => {
    const manager = await inviteMember(getServer(), owner, 'manager');
    await expect(manager.get('/invites')).rejects.toMatchObject({ status: 403 });
    await expect(manager.post('/invites/revoke')).rejects.toMatchObject({ status: 403 });
    await expect(manager.post('/invites/mail')).rejects.toMatchObject({ status: 403 });
  });

  it('mails the code', async () => {
    const email = generateEmail();
    await owner.post('/invites/mail', { code: invite.code, email: ` ${email.toUpperCase()} ` });
    expect(getServer().mailCatcher.messages.at(-1)).toMatchObject({
      to: email,
      text: expect.stringContaining(formatInviteCode(invite.code)),
    });
  });

  it("mails the bakery's name as one line of plain text", async () => {
    await owner.saveRecord('bakery.update', { name: '<b>Buns</b>\r\n\r\n& Co' });
    await owner.post('/invites/mail', { code: invite.code, email: generateEmail() });
    expect(getServer().mailCatcher.messages.at(-1)?.text).toContain('"<b>Buns</b> & Co"');
  });

  it('limits invite emails per recipient', async () => {
    const body = { code: invite.code, email: generateEmail() };
    const requests = Array.from({ length: 6 }, () => owner.post('/invites/mail', body));
    expect(await countFulfilled(requests)).toBe(5);
  });

  it('limits invite emails per sender, unknown codes included', async () => {
    const email = generateEmail();
    await Promise.allSettled(
      Array.from({ length: 50 }, () => owner.post('/invites/mail', { code: 'unknown', email }))
    );
    const request = owner.post('/invites/mail', { code: invite.code, email });
    await expect(request).rejects.toMatchObject({ code: 'rate_limited' });
  });
}

export function describeSyncTimes(getServer: GetServer) {
  let owner: MemberClient;

  async function listSyncTimes(client = owner) {
    return (await client.get<{ syncTimes: SyncTime[] }>('/members/sync-times')).syncTimes;
  }

  beforeEach(async () => {
    ({ owner } = await createBakery(getServer()));
    await owner.pullAll();
  });

  it('shows a manager only the members of their bakery who have synced', async () => {
    const manager = await inviteMember(getServer(), owner, 'manager');
    expect(await listSyncTimes(manager)).toMatchObject([{ memberId: owner.identity.memberId }]);
  });

  it('refuses a cashier', async () => {
    const cashier = await inviteMember(getServer(), owner, 'cashier');
    await expect(listSyncTimes(cashier)).rejects.toMatchObject({ status: 403 });
  });

  it.each([
    ['pull', () => owner.pullAll()],
    ['push', () => owner.saveRecord('member.rename', { name: 'Ada' })],
  ])('advances on a later %s', async (_name, sendRequest) => {
    getServer().clock.advanceTime(HOUR_MS);
    const startTime = getServer().clock.now();
    await sendRequest();
    const [syncTime] = await listSyncTimes();
    expect(Date.parse(syncTime!.syncedAt)).toBeGreaterThanOrEqual(startTime);
  });

  it('skips the write for a second pull within a minute', async () => {
    const saveSyncTime = jest.spyOn(getServer().store.accounts, 'saveSyncTime');
    await owner.pullAll();
    expect(saveSyncTime).not.toHaveBeenCalled();
  });
}

export function describeTimeZoneChange(getServer: GetServer) {
  /** The sale is at 22:30 UTC: 23:30 in Lagos, and 01:30 of the next day in Nairobi. */
  async function createBakeryWithSale() {
    const bakery = await createStockedBakery(getServer());
    const day = toInstant(getServer().clock.now() - 3 * DAY_MS).slice(0, 10);
    await bakery.owner.saveRecords([bakery.createSale(1, { at: `${day}T22:30:00.000Z` })]);
    const getReport = (to: string) =>
      bakery.owner.get<SalesReport>('/reports/sales', { from: day, to });
    return { ...bakery, day, getReport };
  }

  it('moves earlier sales to the days and hours of the new zone', async () => {
    const { owner, day, getReport, getToday } = await createBakeryWithSale();
    await owner.saveRecord('bakery.update', { timeZone: 'Africa/Nairobi' });
    expect((await getReport(day)).count).toBe(0);
    expect((await getReport(getToday())).hourly[1]).toMatchObject({ count: 1 });
  });

  it('keeps totals equal to the ledger for sales in the same push and after it', async () => {
    const { owner, bakeryId, day, createSale } = await createBakeryWithSale();
    const change = owner.createRecord('bakery.update', { timeZone: 'Africa/Nairobi' });
    await owner.saveRecords([createSale(2), change, createSale(3)]);
    await owner.saveRecords([createSale(4), createSale(5, { at: `${day}T12:00:00.000Z` })]);
    expect(await rebuildCaches(getServer(), bakeryId)).toEqual([]);
  });

  it('keeps totals equal to the ledger when one push changes the zone and changes it back', async () => {
    const { owner, bakeryId, createSale } = await createBakeryWithSale();
    await owner.saveRecords([
      owner.createRecord('bakery.update', { timeZone: 'Africa/Nairobi' }),
      createSale(2),
      owner.createRecord('bakery.update', { timeZone: 'Africa/Lagos' }),
    ]);
    expect(await rebuildCaches(getServer(), bakeryId)).toEqual([]);
  });

  it('commits neither the zone nor the totals if the rebuild fails', async () => {
    const { owner, bakeryId } = await createBakeryWithSale();
    const { bakeries } = getServer().store;
    const runTransaction = bakeries.runTransaction.bind(bakeries);
    jest.spyOn(bakeries, 'runTransaction').mockImplementationOnce((id, callback) =>
      runTransaction(id, (transaction) => {
        jest.spyOn(transaction, 'scanRows').mockRejectedValue(new Error('Simulated failure'));
        return callback(transaction);
      })
    );

    const request = owner.saveRecord('bakery.update', { timeZone: 'Africa/Nairobi' });

    await expect(request).rejects.toMatchObject({ status: 500 });
    expect((await owner.pullAll()).books.getRow('bakery', bakeryId)?.timeZone).toBe('Africa/Lagos');
    expect(await rebuildCaches(getServer(), bakeryId)).toEqual([]);
  });
}
