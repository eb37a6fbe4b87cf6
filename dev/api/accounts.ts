// Creates accounts, bakeries and members through the real API, with the real mailed codes.
import { randomUUID } from 'node:crypto';

import type { Role } from '@loafbook/core/permissions';
import type {
  CreateBakeryResponse,
  RedeemInviteResponse,
  SignInResponse,
} from '@loafbook/core/team/accounts';
import type { Clock } from '@loafbook/server/services';

import type { MailCatcher } from '../mailCatcher';
import { HttpClient } from './httpClient';
import { MemberClient } from './memberClient';

/** A running server, and the catcher that receives its mail. */
export interface ApiServer {
  url: string;
  mailCatcher: Pick<MailCatcher, 'findSignInCode'>;
  clock?: Clock;
}

export interface SignedInAccount extends SignInResponse {
  email: string;
  /** Sends the token, and no X-Bakery-Id. */
  client: HttpClient;
}

/** `email` defaults to a new random address. */
interface MemberOptions {
  email?: string;
  memberName?: string;
}

export function generateEmail(): string {
  return `user-${randomUUID().slice(0, 13)}@example.com`;
}

export async function requestSignInCode(server: ApiServer, email: string): Promise<string> {
  await new HttpClient(server.url).post('/auth/sign-in', { email });
  const code = server.mailCatcher.findSignInCode(email);
  if (!code) throw new Error(`The mail catcher has no sign-in code for ${email}`);
  return code;
}

export async function signIn(server: ApiServer, email = generateEmail()): Promise<SignedInAccount> {
  const body = { email, code: await requestSignInCode(server, email) };
  const response = await new HttpClient(server.url).post<SignInResponse>('/auth/sign-in', body);
  const client = new HttpClient(server.url, { Authorization: `Bearer ${response.token}` });
  return { ...response, email, client };
}

export function createMemberClient(
  server: ApiServer,
  { token, email, userId }: SignedInAccount,
  { bakeryId, memberId }: { bakeryId: string; memberId: string }
): MemberClient {
  return new MemberClient(server.url, { token, email, userId, bakeryId, memberId }, server.clock);
}

/** Signs in and creates a bakery. `outletId` is its first outlet, a store. */
export async function createBakery(
  server: ApiServer,
  options: MemberOptions & { name?: string; outletName?: string } = {}
): Promise<CreateBakeryResponse & { owner: MemberClient }> {
  const { email, memberName, name = 'Sunrise Bakery', outletName = 'Store' } = options;
  const account = await signIn(server, email);
  const body = { name, outletName, memberName };
  const response = await account.client.post<CreateBakeryResponse>('/bakeries', body);
  return { ...response, owner: createMemberClient(server, account, response) };
}

/** Creates an invite as `owner`, then signs in another account and redeems it. */
export async function inviteMember(
  server: ApiServer,
  owner: MemberClient,
  role: Role,
  { outletId, email, memberName }: MemberOptions & { outletId?: string } = {}
): Promise<MemberClient> {
  const { code } = await owner.post<{ code: string }>('/invites', { role, outletId });
  const account = await signIn(server, email);
  const body = { code, memberName };
  const membership = await account.client.post<RedeemInviteResponse>('/invites/redeem', body);
  return createMemberClient(server, account, membership);
}
