// Runs a task one attempt at a time, and retries failures with exponential backoff and jitter.
import type { SyncEnvironment } from './environment';

const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

export interface RetryTask {
  /** Resolves to true if there is more to do at once. */
  runAttempt(signal: AbortSignal): Promise<boolean>;
}

export class RetryLoop {
  private attempt: AbortController | undefined;
  private cancelBackoff: (() => void) | undefined;
  private failureCount = 0;
  private isRunRequested = false;
  private isStopped = false;

  constructor(
    private readonly environment: Pick<SyncEnvironment, 'startTimer' | 'getRandom'>,
    private readonly task: RetryTask,
    private readonly onError: (error: unknown) => void
  ) {}

  /** Runs the task after the current attempt or backoff delay, if there is one. */
  requestRun(): void {
    this.isRunRequested = true;
    if (!this.attempt && !this.cancelBackoff) void this.runAttempts();
  }

  /** Runs the task without waiting for the backoff delay. */
  skipBackoff(): void {
    this.cancelBackoff?.();
    this.cancelBackoff = undefined;
    this.requestRun();
  }

  /** Also aborts the current attempt, whose connection may be dead, and resets the delay. */
  restartTask(): void {
    this.failureCount = 0;
    this.attempt?.abort();
    this.skipBackoff();
  }

  stop(): void {
    this.isStopped = true;
    this.cancelBackoff?.();
    this.attempt?.abort();
  }

  private async runAttempts(): Promise<void> {
    while (this.isRunRequested && !this.isStopped && !this.cancelBackoff) {
      this.isRunRequested = false;
      this.attempt = new AbortController();
      const { signal } = this.attempt;
      try {
        if (await this.task.runAttempt(signal)) this.isRunRequested = true;
        this.failureCount = 0;
      } catch (error) {
        if (signal.aborted) continue;
        this.startBackoff();
        this.onError(error);
      }
    }
    this.attempt = undefined;
  }

  private startBackoff(): void {
    const maxDelayMs = Math.min(FIRST_DELAY_MS * 2 ** this.failureCount, MAX_DELAY_MS);
    // Jitter keeps a bakery's devices from retrying in step after an outage.
    const delayMs = (maxDelayMs * (1 + this.environment.getRandom())) / 2;
    this.failureCount += 1;
    this.cancelBackoff = this.environment.startTimer(() => this.skipBackoff(), delayMs);
  }
}
