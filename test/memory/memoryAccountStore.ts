import { randomUUID } from 'node:crypto';

import type { Instant } from '@loafbook/core/calendar';
import type { SyncTime } from '@loafbook/core/team/accounts';
import type {
  Account,
  AccountStore,
  Invite,
  SignInCode,
} from '@loafbook/server/store/accountStore';

import type { MemoryBakeryStore } from './memoryBakeryStore';

export class MemoryAccountStore implements AccountStore {
  private readonly accounts: Account[] = [];
  private readonly syncTimesByBakeryId = new Map<string, Map<string, SyncTime>>();
  private readonly countersByKey = new Map<string, { count: number; expiresAt: Instant }>();
  private readonly codesByEmail = new Map<string, SignInCode>();
  private readonly sessionsByTokenHash = new Map<
    string,
    { userId: string; expiresAt: Instant; isPushOnly: boolean; hasPin?: true }
  >();

  constructor(
    private readonly invitesById: Map<string, Invite>,
    private readonly bakeries: MemoryBakeryStore
  ) {}

  async incrementCounter(key: string, now: Instant, expiresAt: Instant) {
    const stored = this.countersByKey.get(key);
    const counter = stored && stored.expiresAt > now ? stored : { count: 0, expiresAt };
    counter.count += 1;
    this.countersByKey.set(key, counter);
    return counter.count;
  }

  async decrementCounter(key: string) {
    const counter = this.countersByKey.get(key);
    if (counter) counter.count -= 1;
  }

  async saveSignInCode(code: SignInCode) {
    this.codesByEmail.set(code.email, code);
  }

  async countSignInAttempt(email: string) {
    const code = this.codesByEmail.get(email);
    if (code) this.codesByEmail.set(email, { ...code, attemptCount: code.attemptCount + 1 });
    return this.codesByEmail.get(email);
  }

  async deleteSignInCode(email: string, codeHash: string) {
    return this.codesByEmail.get(email)?.codeHash === codeHash && this.codesByEmail.delete(email);
  }

  async findOrCreateAccount(email: string) {
    const existing = this.accounts.find((account) => account.email === email);
    if (existing) return existing;
    const account = { userId: randomUUID(), email };
    this.accounts.push(account);
    return account;
  }

  async insertSession(tokenHash: string, userId: string, expiresAt: Instant) {
    this.sessionsByTokenHash.set(tokenHash, { userId, expiresAt, isPushOnly: false });
  }

  async findSession(tokenHash: string) {
    const session = this.sessionsByTokenHash.get(tokenHash);
    const account = this.accounts.find(({ userId }) => userId === session?.userId);
    if (!session || !account) return undefined;
    const memberContexts = this.bakeries.listMemberContexts(account.userId);
    return { ...account, ...session, memberContexts };
  }

  async extendSession(tokenHash: string, expiresAt: Instant) {
    const session = this.sessionsByTokenHash.get(tokenHash);
    if (session) session.expiresAt = expiresAt;
  }

  async restrictSession(tokenHash: string) {
    const session = this.sessionsByTokenHash.get(tokenHash);
    if (session) session.isPushOnly = true;
  }

  async markPinSession(tokenHash: string) {
    const session = this.sessionsByTokenHash.get(tokenHash);
    if (session) session.hasPin = true;
  }

  async restrictPinSessions(userId: string, keptTokenHash: string) {
    for (const [tokenHash, session] of this.sessionsByTokenHash) {
      const isOtherSession = session.userId === userId && tokenHash !== keptTokenHash;
      if (isOtherSession && session.hasPin) session.isPushOnly = true;
    }
  }

  async deleteSession(tokenHash: string) {
    this.sessionsByTokenHash.delete(tokenHash);
  }

  async saveSyncTime(bakeryId: string, syncTime: SyncTime) {
    const syncTimes = this.syncTimesByBakeryId.get(bakeryId) ?? new Map<string, SyncTime>();
    this.syncTimesByBakeryId.set(bakeryId, syncTimes.set(syncTime.memberId, syncTime));
  }

  async listSyncTimes(bakeryId: string) {
    return [...(this.syncTimesByBakeryId.get(bakeryId)?.values() ?? [])];
  }

  async insertInvite(invite: Invite) {
    this.invitesById.set(invite.id, invite);
  }

  async listInvites(bakeryId: string) {
    return [...this.invitesById.values()].filter((invite) => invite.bakeryId === bakeryId);
  }

  async findInvite(codeHash: string) {
    return [...this.invitesById.values()].find((invite) => invite.codeHash === codeHash);
  }

  /** For a test that must choose the `userId`. */
  insertAccount(account: Account) {
    this.accounts.push(account);
  }

  deleteExpired(now: Instant) {
    const { countersByKey, codesByEmail, sessionsByTokenHash, invitesById } = this;
    for (const table of [countersByKey, codesByEmail, sessionsByTokenHash, invitesById]) {
      for (const [key, { expiresAt }] of table) if (expiresAt < now) table.delete(key);
    }
  }
}
