// The wire format of sign-in, bakeries and invites.
import { z } from 'zod';

import type { Instant } from '../calendar';
import { ROLES, type Access, type Role } from '../permissions';
import { idSchema, nameSchema } from '../schemas';

export const SIGN_IN_CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;

const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

/** Codes are read aloud and pasted from messages, so case, spaces and dashes are ignored. */
export function normalizeCode(code: string): string {
  return code.replace(/[\s-]/g, '').toUpperCase();
}

/** Splits a code into groups of four, for reading aloud. */
export function formatInviteCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1 ');
}

const codeSchema = nameSchema.transform(normalizeCode);

export const signInRequestSchema = z.object({ email: emailSchema, code: codeSchema.optional() });

export const signOutRequestSchema = z.object({ pushOnly: z.boolean().default(false) });

/** `memberName` defaults to the local part of the account's email address. */
export const createBakeryRequestSchema = z.object({
  name: nameSchema,
  outletName: nameSchema,
  memberName: nameSchema.optional(),
});

export const createInviteRequestSchema = z.object({
  role: z.enum(ROLES),
  outletId: idSchema.nullish(),
});

export const mailInviteRequestSchema = z.object({ code: codeSchema, email: emailSchema });

export const redeemInviteRequestSchema = z.object({
  code: codeSchema,
  memberName: nameSchema.optional(),
});

export interface Membership {
  bakeryId: string;
  bakeryName: string;
  memberId: string;
  role: Role;
}

export interface SignInResponse {
  token: string;
  userId: string;
  memberships: Membership[];
}

export interface CreateBakeryResponse {
  bakeryId: string;
  outletId: string;
  memberId: string;
}

export interface CreateInviteResponse {
  id: string;
  code: string;
  expiresAt: Instant;
}

/** An invite that can still be redeemed. The server does not keep its code. */
export interface OpenInvite extends Access {
  id: string;
  /** The `userId` of the inviter. */
  createdBy: string;
  expiresAt: Instant;
}

/** When any device last pushed or pulled as the member, to within a minute. */
export interface SyncTime {
  memberId: string;
  syncedAt: Instant;
}

export type RedeemInviteResponse = Membership;
