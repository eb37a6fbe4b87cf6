// The session as screens use it: its state, and the actions that sign in, join and sign out.
import type { Membership } from '@loafbook/core/team/accounts';
import { useStore } from 'zustand';

import {
  ApiError,
  type Api,
  type ApiFailureCode,
  type CreateBakeryRequest,
  type RedeemInviteRequest,
} from '@/sync/api';

import { getFailureMessage } from './failureMessages';
import { SessionController } from './sessionController';
import type { SessionServices } from './sessionServices';
import { sessionStore, type SessionState } from './sessionStore';

export type ActionResult = { ok: true } | { ok: false; code: ApiFailureCode; message: string };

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

async function runApiAction(action: (api: Api) => Promise<void>): Promise<ActionResult> {
  try {
    await action(getController().createApi());
    return { ok: true };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.code === 'invalid_token') await getController().expireSession();
    return { ok: false, code: error.code, message: getFailureMessage(error.code) };
  }
}

function openNewMembership(membership: Membership): Promise<void> {
  const account = getController().getAccount();
  const memberships = [...account.memberships, membership];
  return getController().switchAccount({ ...account, memberships, bakeryId: membership.bakeryId });
}

export function requestSignInCode(email: string): Promise<ActionResult> {
  return runApiAction((api) => api.requestSignInCode(email));
}

/** Opens the account's bakery if it has exactly one. Otherwise the status is "needsBakery". */
export function verifySignInCode(email: string, code: string): Promise<ActionResult> {
  return runApiAction(async (api) => {
    const { token, userId, memberships } = await api.verifySignInCode(email, code);
    const [first, second] = memberships;
    const bakeryId = first && !second ? first.bakeryId : null;
    await getController().switchAccount({ token, userId, email, memberships, bakeryId });
  });
}

/** Finds the result of an earlier request whose response was lost. */
async function listUnknownMemberships(api: Api): Promise<Membership[]> {
  const { memberships: known } = getController().getAccount();
  const { memberships } = await api.listMemberships();
  return memberships.filter(({ memberId }) => !known.some((other) => other.memberId === memberId));
}

/** A retry after a lost response opens the bakery that the first attempt created. */
export function createBakery(request: CreateBakeryRequest): Promise<ActionResult> {
  return runApiAction(async (api) => {
    const bakeryName = request.name.trim();
    const existing = (await listUnknownMemberships(api)).find(
      (membership) => membership.role === 'owner' && membership.bakeryName === bakeryName
    );
    const { bakeryId, memberId } = existing ?? (await api.createBakery(request));
    await openNewMembership({ bakeryId, memberId, bakeryName, role: 'owner' });
  });
}

/** A retry after a lost response succeeds, although the first attempt used up the code. */
export function redeemInvite(request: RedeemInviteRequest): Promise<ActionResult> {
  return runApiAction(async (api) => {
    const membership = await api.redeemInvite(request).catch(async (error: ApiError) => {
      const [existing] = error.code === 'unreachable' ? [] : await listUnknownMemberships(api);
      if (!existing) throw error;
      return existing;
    });
    await openNewMembership(membership);
  });
}

/** Opens one of the session's `memberships`. */
export function chooseBakery(bakeryId: string): Promise<void> {
  return getController().switchAccount({ ...getController().getAccount(), bakeryId });
}

/** Works offline. Unsent records stay on the device until this member signs in again. */
export function signOut(): Promise<void> {
  return getController().signOut();
}

/** Pushes and pulls without waiting for the backoff, or opens storage again after a failure. */
export function retryNow(): void {
  getController().retry();
}

/** Makes this tab the active one. The other tab changes to "otherTabActive". */
export function takeOverTab(): void {
  getController().takeOverTab();
}
