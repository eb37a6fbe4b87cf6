// Virtual time. Timers fire in order without waiting, and nothing else advances a simulation.
import { setImmediate as flushMicrotasks } from 'node:timers/promises';

const START_TIME = Date.parse('2026-03-02T05:00:00.000Z');

interface Timer {
  dueMs: number;
  callback: () => void;
}

export class Scheduler {
  private readonly timers = new Set<Timer>();
  private elapsedMs = 0;
  /** How far `skipTime` has moved the wall clock. */
  skippedMs = 0;

  /** The true wall clock, in epoch milliseconds. */
  readonly now = () => START_TIME + this.elapsedMs + this.skippedMs;

  readonly startTimer = (callback: () => void, delayMs: number) => {
    const timer = { dueMs: this.elapsedMs + Math.ceil(delayMs), callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  sleep(delayMs: number) {
    return new Promise<void>((resolve) => this.startTimer(resolve, delayMs));
  }

  /** Moves the wall clock without firing timers, so that days of idle polls cost nothing. */
  skipTime(durationMs: number) {
    this.skippedMs += durationMs;
  }

  async advanceTime(durationMs: number) {
    let isFinished = false;
    this.startTimer(() => (isFinished = true), durationMs);
    while (!isFinished) {
      await flushMicrotasks();
      this.fireNextTimer();
    }
  }

  private fireNextTimer() {
    const timer = [...this.timers].reduce((first, next) =>
      next.dueMs < first.dueMs ? next : first
    );
    this.timers.delete(timer);
    this.elapsedMs = timer.dueMs;
    timer.callback();
  }
}
