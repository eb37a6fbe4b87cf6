import type { Instant } from '@loafbook/core/calendar';
import type { ApprovalKey } from '@loafbook/core/records/approval';

export interface StoredApprovalKey extends ApprovalKey {
  expiresAt: Instant;
}

/** The secrets that authenticate approvals. None of them is synced. Each method is atomic. */
export interface ApprovalStore {
  /** Replaces any earlier hash of the same member. */
  savePinHash(memberId: string, pinHash: string): Promise<void>;
  findPinHash(memberId: string): Promise<string | undefined>;

  /** Inserts the key, or updates its `expiresAt`. */
  saveKey(key: StoredApprovalKey): Promise<void>;
  findKeys(keyIds: readonly string[]): Promise<StoredApprovalKey[]>;
}
