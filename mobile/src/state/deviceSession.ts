// The session's transitions: signing in and out, locking, and changing person or bakery.
// SessionController runs them one at a time.
import type { SignInResponse } from '@loafbook/core/team/accounts';

import { i18next } from '@/i18n';
import { clearCache } from '@/sync/memberStorage';

import type { Account, AccountStorage, Profile } from './accountStorage';
import { startActiveMember, type ActiveMember, type MemberListener } from './activeMember';
import { getFailureMessage } from './failureMessages';
import { checkPin, createPinVerifier, type PinCheck } from './pinVerifier';
import type { SessionServices } from './sessionServices';
import { sessionStore, type Person } from './sessionStore';

function toPerson({ id, userId, email, name, memberships, bakeryId, pin }: Account): Person {
  const membership = memberships.find((other) => other.bakeryId === bakeryId);
  return { accountId: id, userId, email, name, memberships, membership, hasPin: pin !== null };
}

export class DeviceSession {
  activeMember: ActiveMember | undefined;

  constructor(
    private readonly services: SessionServices,
    readonly storage: AccountStorage,
    private readonly listener: MemberListener
  ) {}

  /** Uses storage alone, so that it works without a network. */
  async restore(): Promise<void> {
    await this.storage.loadAccounts();
    await this.lock();
    await this.openActiveAccount();
  }

  async signIn(email: string, { token, userId, memberships }: SignInResponse): Promise<void> {
    const [first, second] = memberships;
    await this.storage.addAccount({
      id: this.services.createId(),
      userId,
      email,
      name: email,
      memberships,
      bakeryId: first && !second ? first.bakeryId : null,
      isPinRequired: this.storage.listSignedInAccounts().some((account) => account.pin),
      isSignedOut: false,
      token,
      pin: null,
    });
    await this.openActiveAccount();
    sessionStore.setState({ isLocked: false });
  }

  /** Removes the account's caches. Background sync sends its queues and revokes its token. */
  async signOut(accountId: string, notice: string | null = null): Promise<void> {
    const account = this.storage.findSignedInAccount(accountId);
    if (!account) return;
    const wasActive = this.isActive(accountId);
    await this.storage.updateProfile(accountId, { isSignedOut: true, memberships: [] });
    await this.storage.savePin(account, null);
    if (wasActive) await this.openActiveAccount();
    sessionStore.setState({ notice });
    for (const { userId, memberId } of this.storage.listMembers()) {
      if (userId === account.userId) await clearCache(this.services, memberId);
    }
  }

  /** The server restricts a signed-in account's token when its PIN changes on another device. */
  async signOutAfterPinChange(accountId: string): Promise<void> {
    const name = this.storage.findSignedInAccount(accountId)?.name;
    if (name) await this.signOut(accountId, i18next.t('lock.pinChangedNotice', { name }));
  }

  /** Keeps the cache as well as the queue, because a member whose token expired will return. */
  async removeAccount(accountId: string): Promise<void> {
    const wasActive = this.isActive(accountId);
    await this.storage.removeAccount(accountId);
    if (wasActive) await this.openActiveAccount(getFailureMessage('invalid_token'));
  }

  async openBakery(accountId: string, changes: Partial<Profile>): Promise<void> {
    if (!this.storage.findSignedInAccount(accountId)) return;
    await this.storage.updateProfile(accountId, changes);
    if (this.isActive(accountId)) await this.openActiveAccount();
  }

  async leaveBakery(accountId: string, memberId: string): Promise<void> {
    const account = this.storage.findSignedInAccount(accountId);
    if (!account) return;
    const memberships = account.memberships.filter((other) => other.memberId !== memberId);
    await this.storage.updateProfile(accountId, { memberships });
    if (this.activeMember?.memberId === memberId) {
      await this.openActiveAccount(getFailureMessage('not_a_member'));
    }
    await clearCache(this.services, memberId);
  }

  /** Does nothing for a lone person without a PIN. */
  async lock(): Promise<void> {
    const account = this.storage.findActiveAccount();
    // Nothing could unlock an account that was left before its PIN was chosen.
    if (account?.isPinRequired && !account.pin) await this.signOut(account.id);
    this.publishPeople();
    sessionStore.setState(({ people }) => ({ isLocked: people.some(({ hasPin }) => hasPin) }));
  }

  /** The screens stay mounted if the account is already the active one. */
  async unlock(accountId: string, pin: string): Promise<PinCheck> {
    const check = await this.verifyPin(accountId, pin);
    if (!check.ok) return check;
    if (!this.isActive(accountId)) {
      await this.storage.setActiveAccount(accountId);
      await this.openActiveAccount();
    }
    sessionStore.setState({ isLocked: false, notice: null });
    return check;
  }

  /** Signs the account out when no attempts remain. */
  async verifyPin(accountId: string, pin: string): Promise<PinCheck> {
    const account = this.storage.findSignedInAccount(accountId);
    if (!account?.pin) return { ok: false, remainingAttempts: 0 };
    const check = await checkPin(this.services, this.storage, account, pin);
    if (!check.ok && check.remainingAttempts === 0) {
      await this.signOut(accountId, i18next.t('lock.signedOutNotice', { name: account.name }));
    }
    return check;
  }

  async savePin(accountId: string, pin: string): Promise<void> {
    const account = this.storage.findSignedInAccount(accountId);
    if (!account) return;
    await this.storage.savePin(account, await createPinVerifier(this.services, pin));
    if (sessionStore.getState().status === 'needsPin') await this.openActiveAccount();
  }

  async stopActiveMember(): Promise<void> {
    await this.activeMember?.stop();
    this.activeMember = undefined;
  }

  publishPeople(): void {
    const people = this.storage.listSignedInAccounts().map(toPerson);
    const activePerson = people.find(({ accountId }) => this.isActive(accountId)) ?? null;
    sessionStore.setState({ people, activePerson });
  }

  private isActive(accountId: string): boolean {
    return this.storage.findActiveAccount()?.id === accountId;
  }

  private async openActiveAccount(notice: string | null = null): Promise<void> {
    // Unmounts the previous member's screens, whose state refers to their rows.
    sessionStore.setState({ status: 'starting', notice });
    await this.stopActiveMember();
    this.publishPeople();
    const account = this.storage.findActiveAccount();
    const membership = account && toPerson(account).membership;
    if (!account) {
      sessionStore.setState(({ people }) => ({ status: 'signedOut', isLocked: people.length > 0 }));
    } else if (!membership) {
      sessionStore.setState({ status: 'needsBakery' });
    } else if (account.isPinRequired && !account.pin) {
      sessionStore.setState({ status: 'needsPin' });
    } else {
      const { bakeryId, memberId } = membership;
      const member = { userId: account.userId, bakeryId, memberId };
      await this.storage.addMember(member);
      const identity = this.storage.getIdentity(member);
      this.activeMember = await startActiveMember(this.services, account, identity, this.listener);
    }
  }
}
