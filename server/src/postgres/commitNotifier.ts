// Wakes long polls after a commit: directly in this process, and by NOTIFY in the others.
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import { Client } from 'pg';

import type { ErrorLogger } from '../services';
import { createConnectionConfig, type Queryable } from './database';

const CHANNEL = 'bakery_commit';
const COALESCING_DELAY_MS = 20;
const RECONNECT_DELAY_MS = 1000;

export class CommitNotifier {
  private readonly senderId = randomUUID();
  /** Event names are bakery ids. */
  private readonly commits = new EventEmitter().setMaxListeners(0);
  private readonly unsentBakeryIds = new Set<string>();
  private listener: Client | undefined;
  private flushTimer: NodeJS.Timeout | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isClosed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly database: Queryable,
    private readonly logError: ErrorLogger
  ) {}

  /** Opens the LISTEN connection, and reopens it whenever it ends, until `close`. */
  async startListening(): Promise<void> {
    const listener = new Client(createConnectionConfig(this.databaseUrl));
    this.listener = listener;
    listener.on('error', (error) => this.logError(error, 'The LISTEN connection failed'));
    listener.on('notification', ({ payload = '' }) => {
      const [senderId, bakeryId] = payload.split(':');
      if (bakeryId && senderId !== this.senderId) this.commits.emit(bakeryId);
    });
    listener.once('end', () => {
      if (this.isClosed) return;
      this.reconnectTimer = setTimeout(() => void this.startListening(), RECONNECT_DELAY_MS);
    });

    try {
      await listener.connect();
      await listener.query(`LISTEN ${CHANNEL}`);
    } catch (error) {
      this.logError(error, 'Opening the LISTEN connection failed');
      await listener.end();
      return;
    }
    // Notifications that were sent while there was no connection are lost.
    for (const bakeryId of this.commits.eventNames()) {
      if (bakeryId !== 'error') this.commits.emit(bakeryId);
    }
  }

  /** Call this after COMMIT. Inside a transaction, NOTIFY serialises the commits of all bakeries. */
  publishCommit(bakeryId: string): void {
    this.commits.emit(bakeryId);
    this.unsentBakeryIds.add(bakeryId);
    this.flushTimer ??= setTimeout(() => void this.flushNotifications(), COALESCING_DELAY_MS);
  }

  async waitForCommit(bakeryId: string, signal: AbortSignal): Promise<void> {
    try {
      await once(this.commits, bakeryId, { signal });
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    if (this.flushTimer) await this.flushNotifications();
    await this.listener?.end();
  }

  private async flushNotifications(): Promise<void> {
    const payloads = [...this.unsentBakeryIds].map((bakeryId) => `${this.senderId}:${bakeryId}`);
    this.unsentBakeryIds.clear();
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    try {
      await this.database.query('SELECT pg_notify($1, unnest($2::text[]))', [CHANNEL, payloads]);
    } catch (error) {
      this.logError(error, 'NOTIFY failed');
    }
  }
}
