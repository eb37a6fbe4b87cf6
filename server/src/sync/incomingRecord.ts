// Turns one element of a push, which may be any JSON value, into values that are safe to store.
import { toCanonicalJson } from '@loafbook/core/canonicalJson';
import { checkDataLength } from '@loafbook/core/records/dataLength';
import { recordEnvelopeSchema, type RecordEnvelope } from '@loafbook/core/records/envelope';
import type { RefusalReason } from '@loafbook/core/records/refusal';
import { describeSchemaError, idSchema, nameSchema } from '@loafbook/core/schemas';

import { hashText } from '../hashText';

const TRUNCATED_DATA_LENGTH = 1000;

export type IncomingRecord = {
  /** The id as sent, if it is a string. */
  sentId: string | null;
  /** The id in lower case, if it is a uuid. */
  id: string | null;
  type: string;
  contentHash: string;
  dataJson: string;
} & (
  | { envelope: RecordEnvelope; refusal?: undefined }
  /** The record is rejected without running its rule. */
  | { envelope?: RecordEnvelope; refusal: RefusalReason }
);

export function parseIncomingRecord(input: unknown): IncomingRecord {
  const {
    id,
    type,
    at,
    deviceId,
    data,
    override = null,
  } = (input ?? {}) as Record<string, unknown>;
  const dataJson = toCanonicalJson(data) ?? 'null';
  const lengthRefusal = checkDataLength(dataJson);
  const fields = {
    sentId: typeof id === 'string' ? id : null,
    id: idSchema.safeParse(id).data ?? null,
    type: nameSchema.safeParse(type).data ?? 'unknown',
    // `offline` and `seen` are left out, because a device may update them between attempts.
    contentHash: hashText(toCanonicalJson({ type, at, deviceId, data, override }) ?? ''),
    // Oversized data becomes a JSON string of its first characters, so the result always parses.
    dataJson: lengthRefusal ? JSON.stringify(dataJson.slice(0, TRUNCATED_DATA_LENGTH)) : dataJson,
  };
  const result = recordEnvelopeSchema.safeParse(input);
  if (lengthRefusal) return { ...fields, envelope: result.data, refusal: lengthRefusal };
  if (result.success) return { envelope: result.data, ...fields };
  const problem = describeSchemaError(result.error);
  return { ...fields, refusal: { code: 'invalid_record', problem } };
}
