import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@loafbook/core/calendar';
import { deriveApprovalKey, signApproval, type Approval } from '@loafbook/core/records/approval';
import { MAX_WRONG_PIN_COUNT } from '@loafbook/server/approvals/pins';
import { deleteExpiredData } from '@loafbook/server/cleanup';

import { createBakery, createMemberClient, inviteMember, signIn } from '../../dev/api/accounts';
import type { MemberClient } from '../../dev/api/memberClient';
import { createStockedBakery, type StockedBakery } from '../support/stockedBakery';
import { summarizeResults, type GetServer } from './context';

const PIN = '4821';
const WRONG_PIN = '1111';
const REASON = 'Tray not entered yet';

export function describeApprovals(getServer: GetServer) {
  let shop: StockedBakery;
  let manager: MemberClient;
  let cashier: MemberClient;
  let sale: ReturnType<StockedBakery['createSale']> & { override: string };

  beforeEach(async () => {
    shop = await createStockedBakery(getServer(), 5);
    [manager, cashier] = await Promise.all([
      inviteMember(getServer(), shop.owner, 'manager'),
      inviteMember(getServer(), shop.owner, 'cashier'),
    ]);
    sale = { ...shop.createSale(6), override: REASON };
  });

  async function pushSale(fields: object, author = cashier) {
    return summarizeResults(await author.pushRecords([{ ...sale, ...fields }]))[0];
  }

  describe('by PIN', () => {
    beforeEach(() => manager.post('/auth/pin', { pin: PIN }));

    function requestApproval(pin: string, { author = cashier, approver = manager } = {}) {
      const approverId = approver.identity.memberId;
      return author.post<Approval>('/approvals', { approverId, pin, record: sale });
    }

    function tryPin(...args: Parameters<typeof requestApproval>) {
      return requestApproval(...args).then(
        () => 'approved',
        (error) => error.code
      );
    }

    function tryWrongPins(count: number) {
      return Promise.all(Array.from({ length: count }, () => tryPin(WRONG_PIN)));
    }

    test('an approved sale is listed in Review with its author and approver', async () => {
      expect(await pushSale({ approval: await requestApproval(PIN) })).toBe('accepted');
      const { books } = await shop.owner.pullAll();
      expect(books.listRows('reviewFlag')).toContainEqual(
        expect.objectContaining({
          userId: cashier.identity.userId,
          reason: { code: 'override', reason: REASON, approvedBy: manager.identity.userId },
        })
      );
    });

    test('a PIN must have four digits', async () => {
      await expect(manager.post('/auth/pin', { pin: '123' })).rejects.toThrow('Must be 4 digits');
    });

    test('setting a PIN syncs nothing', async () => {
      const { cursor } = await shop.owner.pullAll();
      await manager.post('/auth/pin', { pin: '9034' });
      expect((await shop.owner.pullAll({ since: cursor })).changes).toEqual([]);
    });

    test('a Manager without a PIN cannot approve', async () => {
      expect(await tryPin(PIN, { approver: shop.owner })).toBe('pin_not_set');
    });

    test("a cashier's own PIN approves nothing", async () => {
      await cashier.post('/auth/pin', { pin: PIN });
      expect(await tryPin(PIN, { approver: cashier })).toBe('not_an_approver');
    });

    test("the PIN of another bakery's Owner approves nothing", async () => {
      const { owner } = await createBakery(getServer());
      await owner.post('/auth/pin', { pin: PIN });
      expect(await tryPin(PIN, { approver: owner })).toBe('not_an_approver');
    });

    test('concurrent wrong PINs cannot exceed the limit', async () => {
      const codes = await tryWrongPins(3 * MAX_WRONG_PIN_COUNT);
      expect(codes.filter((code) => code === 'wrong_pin')).toHaveLength(MAX_WRONG_PIN_COUNT);
      expect(await tryPin(PIN)).toBe('pin_locked');
    });

    test('a correct PIN neither uses up nor restores attempts', async () => {
      await tryWrongPins(MAX_WRONG_PIN_COUNT - 1);
      expect(await tryPin(PIN)).toBe('approved');
      expect(await tryPin(WRONG_PIN)).toBe('wrong_pin');
      expect(await tryPin(PIN)).toBe('pin_locked');
    });

    test("one member's wrong PINs lock out nobody else", async () => {
      await tryWrongPins(MAX_WRONG_PIN_COUNT);
      const author = await inviteMember(getServer(), shop.owner, 'cashier');
      expect(await tryPin(PIN, { author })).toBe('approved');
    });

    test('a new PIN ends a lockout', async () => {
      await tryWrongPins(MAX_WRONG_PIN_COUNT);
      await manager.post('/auth/pin', { pin: '9034' });
      expect(await tryPin('9034')).toBe('approved');
    });
  });

  describe('by a session on the device', () => {
    function signSale({ identity } = manager) {
      const key = deriveApprovalKey(identity.userId, identity.token);
      return signApproval(key, cashier.identity.memberId, sale);
    }

    async function signInCashierAfter(dayCount: number) {
      const server = getServer();
      server.clock.advanceTime(dayCount * DAY_MS);
      await deleteExpiredData(server);
      const { identity } = cashier;
      return createMemberClient(server, await signIn(server, identity.email), identity);
    }

    test('the approval outlives a sign-out', async () => {
      await manager.post('/auth/sign-out');
      expect(await pushSale({ approval: signSale() })).toBe('accepted');
    });

    test('the approval outlives an expired session', async () => {
      const author = await signInCashierAfter(45);
      expect(await pushSale({ approval: signSale() }, author)).toBe('accepted');
    });

    test('the key expires 90 days after the last use of its session', async () => {
      const author = await signInCashierAfter(91);
      expect(await pushSale({ approval: signSale() }, author)).toBe('invalid_approval');
    });

    test('using a session renews its key', async () => {
      getServer().clock.advanceTime(20 * DAY_MS);
      await manager.get('/memberships');
      const author = await signInCashierAfter(80);
      expect(await pushSale({ approval: signSale() }, author)).toBe('accepted');
    });

    test('a receipt number may be added after the approval', async () => {
      const data = { receiptNumber: 'K7M2QX-0001', ...(sale.data as object) };
      expect(await pushSale({ approval: signSale(), data })).toBe('accepted');
    });

    test('a repeated push is a duplicate', async () => {
      await pushSale({ approval: signSale() });
      expect(await pushSale({ approval: signSale() })).toBe('duplicate');
    });

    test.each([
      ['id', () => randomUUID()],
      ['type', () => 'run.start'],
      ['data', () => shop.createSale(60).data],
      ['override', () => 'Another reason'],
    ])('the approval does not cover another %s', async (field, getValue) => {
      const fields = { approval: signSale(), [field]: getValue() };
      expect(await pushSale(fields)).toBe('invalid_approval');
    });

    test('the approval does not cover another author', async () => {
      const author = await inviteMember(getServer(), shop.owner, 'cashier');
      expect(await pushSale({ approval: signSale() }, author)).toBe('invalid_approval');
    });

    test("a cashier's session approves nothing", async () => {
      expect(await pushSale({ approval: signSale(cashier) })).toBe('invalid_approval');
    });

    test("a cashier's session cannot sign in a Manager's name", async () => {
      const approval = { ...signSale(cashier), approvedBy: manager.identity.userId };
      expect(await pushSale({ approval })).toBe('invalid_approval');
    });

    test.each([{ active: false }, { role: 'cashier' as const }])(
      'a Manager changed to %j no longer approves',
      async (edit) => {
        const { memberId } = manager.identity;
        await shop.owner.saveRecord('member.update', { memberId, ...edit });
        expect(await pushSale({ approval: signSale() })).toBe('invalid_approval');
      }
    );
  });
}
