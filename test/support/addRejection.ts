import { randomUUID } from 'node:crypto';

import type { Role } from '@loafbook/core/permissions';
import type { Rejection } from '@loafbook/core/review/tables';

import type { TestBakery } from './testBakery';

export const FORBIDDEN = { code: 'forbidden', role: 'cashier', permission: 'manageStock' } as const;

/** Stores a rejection as the server does, and returns its id. Defaults to a cashier's held record. */
export function addRejection(
  bakery: TestBakery,
  recordType: string,
  data: object,
  { role = 'cashier', ...fields }: Partial<Rejection> & { role?: Role } = {}
) {
  const author = bakery.getMember(role);
  const id: string = randomUUID();
  bakery.books.putRow('rejection', {
    id,
    recordType,
    dataJson: JSON.stringify(data),
    deviceId: 'till',
    sequence: bakery.listRows('rejection').length + 1,
    reason: { code: 'member_deactivated', memberId: author.id },
    dismissedByAuthor: false,
    outcome: null,
    userId: author.userId,
    createdAt: bakery.advanceClock(),
    settledAt: null,
    settledBy: null,
    ...fields,
  });
  return id;
}
