import { LIMITS } from '../limits';
import type { RefusalReason } from './refusal';

/** Schemas ignore unknown fields and padding, so they alone do not bound the size of a record. */
export function checkDataLength(dataJson: string): RefusalReason | undefined {
  if (dataJson.length <= LIMITS.recordDataLength) return undefined;
  const problem = `data: Too big: expected JSON to have <=${LIMITS.recordDataLength} characters`;
  return { code: 'invalid_record', problem };
}
