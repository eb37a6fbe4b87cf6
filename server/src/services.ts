import type { Mailer } from './mail/mailer';
import type { Store } from './store/store';

export interface Clock {
  /** Returns epoch milliseconds. */
  now(): number;
}

/** The server's connections to the outside. An entry point supplies them. */
export interface Services {
  store: Store;
  mailer: Mailer;
  clock: Clock;
}

/** Receives an error that no caller is waiting for. */
export type ErrorLogger = (error: unknown, message: string) => void;
