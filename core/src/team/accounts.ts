// The wire format of sign-in, bakeries and invites.
import { z } from 'zod';

import { ROLES, type Role } from '../permissions';
import { idSchema, nameSchema } from '../schemas';

export const SIGN_IN_CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

/** Codes are read aloud and pasted from messages, so case, spaces and dashes are ignored. */
export function normalizeCode(code: string): string {
  return code.replace(/[\s-]/g, '').toUpperCase();
}

const codeSchema = nameSchema.transform(normalizeCode);

export const signInRequestSchema = z.object({ email: emailSchema, code: codeSchema.optional() });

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

export type RedeemInviteResponse = Membership;
