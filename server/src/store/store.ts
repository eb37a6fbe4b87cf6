// What the server needs from storage. A store holds no account, sync or bakery rules.
import type { Instant } from '@loafbook/core/calendar';

import type { AccountStore } from './accountStore';
import type { ApprovalStore } from './approvalStore';
import type { BakeryStore } from './bakeryStore';
import type { ExportStore } from './exportStore';
import type { SummaryStore } from './summaryStore';

export interface Store {
  accounts: AccountStore;
  approvals: ApprovalStore;
  bakeries: BakeryStore;
  exports: ExportStore;
  summaries: SummaryStore;
  /** Rejects with `StoreUnavailableError` unless the storage answers. */
  checkHealth(): Promise<void>;
  /** Deletes whatever expired before `now`, and log entries committed before `logCutoff`. */
  deleteExpired(now: Instant, logCutoff: Instant): Promise<void>;
  close(): Promise<void>;
}

/** The storage did not answer. The same call may succeed later. */
export class StoreUnavailableError extends Error {}

/** The storage refused a value. The same call will fail again. */
export class ConstraintViolationError extends Error {}
