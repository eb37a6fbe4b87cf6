// How screens write to the books.
import type { RecordData, RecordType } from '@loafbook/core/records/registry';

import type { SubmitFailure } from '@/sync/submission';
import type { SubmitOptions } from '@/sync/syncEngine';

import { getBooks, selectBakery } from './books';
import { getRefusalMessage } from './failureMessages';
import { getWorkspace } from './workspace';

export type SubmitResult =
  { ok: true; id: string } | { ok: false; reason: SubmitFailure; message: string };

/** Words a reason with the names and currency of the current books. */
export function describeReason(reason: SubmitFailure): string {
  const books = getBooks();
  return getRefusalMessage(reason, books, selectBakery(books).currency);
}

/**
 * Checks a record against the books and queues it, without waiting for the network. When it
 * resolves with `ok`, the record is durable and the books show it. Sales and returns get numbered.
 */
export async function submitRecord<Type extends RecordType>(
  type: Type,
  data: RecordData<Type>,
  options?: SubmitOptions
): Promise<SubmitResult> {
  const outcome = await getWorkspace().engine.submitRecord(type, data, options);
  return outcome.ok ? outcome : { ...outcome, message: describeReason(outcome.reason) };
}

/** Detects a persisted draft, such as a cart, whose record was saved just before a crash. */
export function isRecordSaved(recordId: string): boolean {
  return getWorkspace().engine.isRecordSaved(recordId);
}
