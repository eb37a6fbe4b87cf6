// Turns what a screen submits into a record.
import type { RowKind } from '@loafbook/core/books/tables';
import type { ReferencedEntries } from '@loafbook/core/history/referencedEntries';
import { recordEnvelopeSchema, type RecordEnvelope } from '@loafbook/core/records/envelope';
import type { RefusalReason } from '@loafbook/core/records/refusal';
import type { RecordType } from '@loafbook/core/records/registry';
import { formatReceiptNumber } from '@loafbook/core/sales/receiptNumber';
import { describeSchemaError } from '@loafbook/core/schemas';

import { advanceReceiptSeries, type ReceiptSeries } from './receiptSeries';

export interface Submission extends Pick<RecordEnvelope, 'override' | 'approval'> {
  id: string;
  type: RecordType;
  data: object;
  offline: boolean;
  history?: ReferencedEntries;
}

export type SubmitFailure = RefusalReason | { code: 'storage_failed' } | { code: 'signed_out' };
export type SubmitOutcome = { ok: true; id: string } | { ok: false; reason: SubmitFailure };

type BuildResult =
  | { ok: true; record: RecordEnvelope; receiptSeries: ReceiptSeries }
  | { ok: false; reason: RefusalReason };

/** A sale or return takes the next receipt number. Save the returned series with the record. */
export function buildRecord(
  submission: Omit<Submission, 'history'>,
  currentSeries: ReceiptSeries,
  origin: Pick<RecordEnvelope, 'deviceId' | 'at' | 'seen'>
): BuildResult {
  let { data } = submission;
  let receiptSeries = currentSeries;
  if (submission.type === 'sale.make' || submission.type === 'sale.return') {
    receiptSeries = advanceReceiptSeries(currentSeries);
    const { prefix, lastNumber } = receiptSeries;
    data = { ...data, receiptNumber: formatReceiptNumber(prefix, lastNumber) };
  }
  const envelope = recordEnvelopeSchema.safeParse({ ...submission, data, ...origin });
  if (envelope.success) return { ok: true, record: envelope.data, receiptSeries };
  const problem = describeSchemaError(envelope.error);
  return { ok: false, reason: { code: 'invalid_record', problem } };
}

/** An offline sale may exceed the stock in the device's own books. Every other limit applies. */
export function mayExceedLimit({ type, offline }: RecordEnvelope, kind: RowKind): boolean {
  return offline === true && type === 'sale.make' && kind === 'stockLevel';
}
