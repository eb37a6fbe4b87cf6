// The wire format of push and pull.
import { z } from 'zod';

import type { RowChange } from '../books/tables';
import type { Instant } from '../calendar';
import { LIMITS } from '../limits';
import type { RefusalCode } from '../records/refusal';
import { idSchema, instantSchema } from '../schemas';

/** Records are validated one by one, so that a malformed record is rejected alone. */
export const pushRequestSchema = z.object({
  sentAt: instantSchema,
  records: z.array(z.unknown()).max(LIMITS.recordsPerPush),
  /** The record that the device sent last. A server that lacks it has been restored from a backup. */
  previousRecordId: idSchema.optional(),
  /** Fails the whole push if a rule refuses a record, so that the record can be sent again. */
  atomic: z.boolean().optional(),
});

export interface PushResult {
  /** Null if the record had no string id. */
  id: string | null;
  status: 'accepted' | 'duplicate' | 'rejected';
  code?: RefusalCode;
  message?: string;
}

export interface PushResponse {
  results: PushResult[];
}

export interface PullQuery {
  /** An opaque cursor from an earlier response. Without it a snapshot starts. */
  since?: string;
  /** Seconds to hold the request open while there are no changes. */
  wait?: number;
  /**
   * The id of the oldest record in the device's queue. A snapshot acknowledges the member's
   * records from that one on, because its rows already include them.
   */
  oldestQueuedId?: string;
}

/** Tells a record's author that the rows of this page and earlier ones account for the record. */
export interface Acknowledgement {
  kind: 'acknowledgement';
  id: string;
  row: { id: string; status: 'accepted' | 'rejected' };
}

export type PullChange = RowChange | Acknowledgement;

export interface PullResponse {
  changes: PullChange[];
  cursor: string;
  more: boolean;
  /**
   * Marks the first page of a snapshot, which also answers a cursor that is no longer valid. The
   * device collects pages apart from its cache, and replaces the cache when `more` is false.
   */
  reset?: true;
  /** How many records the cursor is still behind. A device far behind prefers a snapshot. */
  backlog?: number;
  /** When the server sent the response. A device compares its own clock with it. */
  serverTime?: Instant;
}

/** The `wait` of a device that has caught up. Many proxies end a request after 60 idle seconds. */
export const LONG_POLL_SECONDS = 55;
