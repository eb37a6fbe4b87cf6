import type { Instant } from '@loafbook/core/calendar';

import type { BakeryReader } from './bakeryStore';

/** Authorises one download of a bakery's data. */
export interface ExportTicket {
  tokenHash: string;
  bakeryId: string;
  memberId: string;
  fileName: string;
  expiresAt: Instant;
}

export interface ExportStore {
  /** Replaces any earlier ticket of the same bakery. */
  saveTicket(ticket: ExportTicket): Promise<void>;
  /** Atomically deletes and returns the ticket, expired or not. */
  consumeTicket(tokenHash: string): Promise<ExportTicket | undefined>;
  /**
   * Runs `callback` in a consistent read that blocks no writer. Returns false without running it
   * while any process is in another such call for the bakery.
   */
  readExclusively(
    bakeryId: string,
    callback: (reader: BakeryReader) => Promise<void>
  ): Promise<boolean>;
}
