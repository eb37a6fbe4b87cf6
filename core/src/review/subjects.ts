// The rows that a record in Review created or names, where a Manager can inspect or correct it.
import { z } from 'zod';

import type { Books } from '../books/books';
import type { ReviewEntry } from './entries';

const SUBJECT_KINDS = [
  'sale',
  'dispatch',
  'trip',
  'shift',
  'productionRun',
  'customerOrder',
  'customer',
  'movement',
] as const;
export type SubjectKind = (typeof SUBJECT_KINDS)[number];

export interface ReviewSubject {
  kind: SubjectKind;
  id: string;
}

const ID_FIELDS: Record<SubjectKind, string> = {
  sale: 'saleId',
  dispatch: 'dispatchId',
  trip: 'tripId',
  shift: 'shiftId',
  productionRun: 'runId',
  customerOrder: 'orderId',
  customer: 'customerId',
  movement: 'movementId',
};

/** A rejected record may have any data. */
const dataSchema = z.record(z.string(), z.unknown()).catch({});

/** Lists only the rows that `books` holds. A row that the record created has the record's id. */
export function listSubjects(
  books: Books,
  entry: Pick<ReviewEntry, 'id' | 'dataJson'>
): ReviewSubject[] {
  const data = dataSchema.parse(entry.dataJson && JSON.parse(entry.dataJson));
  const subjects = SUBJECT_KINDS.flatMap((kind) => {
    const id = [entry.id, data[ID_FIELDS[kind]]]
      .filter((candidate) => typeof candidate === 'string')
      .find((candidate) => books.getRow(kind, candidate));
    return id ? [{ kind, id }] : [];
  });
  // The shift that holds a trip's cash is part of the trip.
  return subjects.filter(({ kind, id }) => kind !== 'shift' || !books.getRow('trip', id));
}
