import type { z } from 'zod';

import { requireRow } from '../books/books';
import type { DraftBooks } from '../books/draftBooks';
import type { RowKind } from '../books/tables';
import type { Instant } from '../calendar';
import { findOpenTrip } from '../distribution/trips';
import { canAccessOutlet, hasPermission, type Permission } from '../permissions';
import type { Bakery, Member, Outlet } from '../team/tables';
import type { RecordEnvelope } from './envelope';
import type { Override } from './override';
import { Refusal } from './refusal';

/** Everything that a rule may read. Rules have no other input. */
export interface RuleContext {
  /** A draft that holds the writes of this record alone. */
  books: DraftBooks;
  bakery: Bakery;
  author: Member;
  recordId: string;
  recordType: string;
  deviceId: string;
  /** When it happened, after clock correction. */
  at: Instant;
  /** The record's position in the bakery's arrival order. Provisional on a device. */
  sequence: number;
  override: Override | null;
  /**
   * Whether the author could not have known the row's present state: the record was made offline,
   * or another device changed the row after the cursor that this one had seen.
   */
  isLate: (kind: RowKind, id: string) => boolean;
}

export interface DelegatedRecord {
  record: RecordEnvelope;
  author: Member;
}

export interface RecordDefinition<Schema extends z.ZodType = z.ZodType> {
  permission: Permission;
  /**
   * Marks a record that grants access or clears Review. Its author must hold the permission when it
   * arrives, because a demoted member could otherwise backdate one.
   */
  requiresCurrentAccess?: true;
  schema: Schema;
  /**
   * Step 1: refusals, quantities, payments and balances. It runs on the author's device too, so it
   * may depend only on rows and fields that the author's role can see.
   */
  checkAndMove(context: RuleContext, data: z.output<Schema>): void;
  /**
   * Step 2: costs that are particular to this record type. It runs only on the full books.
   * Movements that it leaves unstamped take the cost in force.
   */
  applyCosts?(context: RuleContext, data: z.output<Schema>): void;
  /** Another member's record to apply after this one, as a late record. Both or neither apply. */
  getDelegatedRecord?(context: RuleContext, data: z.output<Schema>): DelegatedRecord | null;
}

/** Infers the type of `data` in both steps from the schema. */
export function defineRecord<Schema extends z.ZodType>(
  definition: RecordDefinition<Schema>
): RecordDefinition<Schema> {
  return definition;
}

export function requirePermission(member: Member, permission: Permission): void {
  if (!hasPermission(member, permission)) {
    throw new Refusal('forbidden', { role: member.role, permission });
  }
}

/**
 * Returns an outlet where the author may work. A van on a trip is refused, because any change in
 * its stock must go through the trip's counts.
 */
export function requireOutlet(context: RuleContext, outletId: string): Outlet {
  const outlet = requireRow(context.books, 'outlet', outletId);
  if (!canAccessOutlet(context.author, outletId)) throw new Refusal('wrong_outlet', { outletId });
  if (findOpenTrip(context.books, outletId)) throw new Refusal('van_on_trip', { outletId });
  return outlet;
}
