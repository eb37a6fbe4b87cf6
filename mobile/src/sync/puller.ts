// Pulls changes by long poll, and collects the pages of a snapshot until it has caught up.
import {
  LONG_POLL_SECONDS,
  type PullChange,
  type PullResponse,
} from '@loafbook/core/sync/protocol';

import type { SyncTransport } from './api';
import { toPage } from './page';
import type { Replica } from './replica';
import type { RetryTask } from './retryLoop';

/** Beyond this many records, their changes are larger than a snapshot. */
export const MAX_BACKLOG = 2000;

export interface PullListener {
  onPageSaved(isCaughtUp: boolean): void;
  onSnapshotProgress(rowCount: number): void;
  onSnapshotSaved(): void;
}

export class Puller implements RetryTask {
  /** In memory only: it resumes after a network failure and starts again after a restart. */
  private snapshot: { changes: PullChange[]; cursor?: string } | undefined;
  private isCaughtUp = false;

  constructor(
    private readonly replica: Replica,
    private readonly transport: SyncTransport,
    private readonly listener: PullListener
  ) {}

  async runAttempt(signal: AbortSignal): Promise<boolean> {
    const since = this.snapshot ? this.snapshot.cursor : this.replica.getPullCursor();
    const oldestQueuedId = this.getOldestQueuedId();
    // The pull after a failure does not wait, so that the device learns at once that it is online.
    const wait = this.isCaughtUp ? LONG_POLL_SECONDS : undefined;
    this.isCaughtUp = false;
    const response = await this.transport.pullChanges({ since, wait, oldestQueuedId }, signal);

    if (response.reset) {
      this.snapshot = { changes: [] };
      // A record queued during the request may be in these rows without an acknowledgement.
      if (oldestQueuedId !== this.getOldestQueuedId()) return true;
    }
    if (this.snapshot) {
      await this.addSnapshotPage(this.snapshot.changes, response);
    } else if ((response.backlog ?? 0) > MAX_BACKLOG) {
      this.snapshot = { changes: [] };
    } else {
      await this.replica.savePage(toPage(response));
      this.isCaughtUp = !response.more;
      this.listener.onPageSaved(this.isCaughtUp);
    }
    return true;
  }

  private async addSnapshotPage(
    earlierChanges: PullChange[],
    response: PullResponse
  ): Promise<void> {
    const snapshot = { changes: [...earlierChanges, ...response.changes], cursor: response.cursor };
    this.listener.onSnapshotProgress(snapshot.changes.length);
    if (response.more) {
      this.snapshot = snapshot;
      return;
    }
    await this.replica.saveSnapshot(toPage(snapshot));
    this.snapshot = undefined;
    this.isCaughtUp = true;
    this.listener.onSnapshotSaved();
  }

  private getOldestQueuedId(): string | undefined {
    return this.replica.listPendingRecords()[0]?.id;
  }
}
