// The session as screens use it: its state, and the actions that sign in, join, lock and sign out.
import type { Membership } from '@loafbook/core/team/accounts';
import { useStore } from 'zustand';

import { i18next } from '@/i18n';
import {
  ApiError,
  type Api,
  type ApiFailureCode,
  type CreateBakeryRequest,
  type RedeemInviteRequest,
} from '@/sync/api';

import type { Account } from './accountStorage';
import { getFailureMessage } from './failureMessages';
import type { PinCheck } from './pinVerifier';
import { SessionController } from './sessionController';
import type { SessionServices } from './sessionServices';
import { sessionStore, type SessionState } from './sessionStore';

export type ActionResult = { ok: true } | { ok: false; code: ApiFailureCode; message: string };
type PinFailure = { ok: false; remainingAttempts: number; message: string };
export type PinResult = { ok: true; token: string } | PinFailure;

let controller: SessionController | undefined;

function getController(): SessionController {
  if (!controller) throw new Error('startSession must be called before any session action');
  return controller;
}

/** Called once, when the app starts. */
export function startSession(services: SessionServices): void {
  sessionStore.setState(sessionStore.getInitialState());
  controller = new SessionController(services);
  void controller.restoreSession();
}

export function useSession(): SessionState {
  return useStore(sessionStore);
}

async function toActionResult(action: () => Promise<unknown>): Promise<ActionResult> {
  try {
    await action();
    return { ok: true };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { ok: false, code: error.code, message: getFailureMessage(error.code) };
  }
}

/** Fixes the account first, because another person may take over before the server answers. */
async function runAccountAction(
  action: (api: Api, account: Account) => Promise<unknown>
): Promise<ActionResult> {
  const account = getController().getActiveAccount();
  const api = getController().createApi({ token: account.token });
  const result = await toActionResult(() => action(api, account));
  if (!result.ok && result.code === 'invalid_token') {
    await getController().runTransition((session) => session.removeAccount(account.id));
  }
  return result;
}

function openNewMembership(account: Account, membership: Membership): Promise<void> {
  const memberships = [...account.memberships, membership];
  return getController().runTransition((session) =>
    session.openBakery(account.id, { memberships, bakeryId: membership.bakeryId })
  );
}

export function requestSignInCode(email: string): Promise<ActionResult> {
  return toActionResult(() => getController().createApi({}).requestSignInCode(email));
}

/** Opens the account's bakery if it has exactly one. Others on this device stay signed in. */
export function verifySignInCode(email: string, code: string): Promise<ActionResult> {
  return toActionResult(async () => {
    const response = await getController().createApi({}).verifySignInCode(email, code);
    await getController().runTransition((session) => session.signIn(email, response));
  });
}

/** Finds the result of an earlier request whose response was lost. */
async function listUnknownMemberships(api: Api, account: Account): Promise<Membership[]> {
  const knownIds = account.memberships.map(({ memberId }) => memberId);
  const { memberships } = await api.listMemberships();
  return memberships.filter(({ memberId }) => !knownIds.includes(memberId));
}

/** A retry after a lost response opens the bakery that the first attempt created. */
export function createBakery(request: CreateBakeryRequest): Promise<ActionResult> {
  return runAccountAction(async (api, account) => {
    const bakeryName = request.name.trim();
    const existing = (await listUnknownMemberships(api, account)).find(
      (membership) => membership.role === 'owner' && membership.bakeryName === bakeryName
    );
    const { bakeryId, memberId } = existing ?? (await api.createBakery(request));
    await openNewMembership(account, { bakeryId, memberId, bakeryName, role: 'owner' });
  });
}

/** A retry after a lost response succeeds, although the first attempt used up the code. */
export function redeemInvite(request: RedeemInviteRequest): Promise<ActionResult> {
  return runAccountAction(async (api, account) => {
    const membership = await api.redeemInvite(request).catch(async (error: ApiError) => {
      if (error.code === 'unreachable') throw error;
      const [existing] = await listUnknownMemberships(api, account);
      if (!existing) throw error;
      return existing;
    });
    await openNewMembership(account, membership);
  });
}

/** Adds the bakeries that the account joined on another device, or was reactivated in. */
export function refreshMemberships(): Promise<ActionResult> {
  return runAccountAction(async (api, account) => {
    const newMemberships = await listUnknownMemberships(api, account);
    if (newMemberships.length === 0) return;
    const memberships = [...account.memberships, ...newMemberships];
    await getController().runTransition(async ({ storage }) => {
      const isCurrent =
        storage.findSignedInAccount(account.id)?.memberships === account.memberships;
      if (isCurrent) await storage.updateProfile(account.id, { memberships });
    });
  });
}

/** Opens one of the active person's memberships. */
export function chooseBakery(bakeryId: string): Promise<void> {
  const { id } = getController().getActiveAccount();
  return getController().runTransition((session) => session.openBakery(id, { bakeryId }));
}

/** Works offline. The device still sends the person's unsent records. */
export async function signOut(): Promise<void> {
  const accountId = sessionStore.getState().activePerson?.accountId;
  if (accountId) await getController().runTransition((session) => session.signOut(accountId));
}

export function lockDevice(): Promise<void> {
  return getController().runTransition((session) => session.lock());
}

function toPinResult(check: PinCheck | undefined): PinResult {
  if (check?.ok) return check;
  if (!check) {
    return { ok: false, remainingAttempts: 0, message: getFailureMessage('storage_failed') };
  }
  const count = check.remainingAttempts;
  const message = count > 0 ? i18next.t('lock.wrongPin', { count }) : i18next.t('lock.noAttempts');
  return { ...check, message };
}

/** Makes the account active if `pin` is correct. Works offline. */
export async function unlockDevice(accountId: string, pin: string): Promise<PinResult> {
  return toPinResult(
    await getController().runTransition((session) => session.unlock(accountId, pin))
  );
}

/** Checks `pin` without changing who is active. A wrong one counts towards the attempt limit. */
export async function verifyPin(accountId: string, pin: string): Promise<PinResult> {
  return toPinResult(
    await getController().runTransition((session) => session.verifyPin(accountId, pin))
  );
}

/**
 * Sets the active person's PIN on the server, in each of their bakeries, and then on this device.
 * Replacing a PIN requires `currentPin`.
 */
export async function setPin(pin: string, currentPin = ''): Promise<ActionResult | PinFailure> {
  const activeAccount = getController().getActiveAccount();
  if (activeAccount.pin) {
    const result = await verifyPin(activeAccount.id, currentPin);
    if (!result.ok) return result;
  }
  return runAccountAction(async (api, { id, token }) => {
    for (const { bakeryId } of (await api.listMemberships()).memberships) {
      await getController().createApi({ token, bakeryId }).setPin(pin);
    }
    await getController().runTransition((session) => session.savePin(id, pin));
  });
}

/** Pushes and pulls without waiting for the backoff, or opens storage again after a failure. */
export function retryNow(): void {
  getController().retryFailedTasks();
}

/** Makes this tab the active one. The other tab changes to "otherTabActive". */
export function takeOverTab(): void {
  getController().takeOverTab();
}
