// What every part of one simulation shares: its only sources of time and randomness, and its logs.
import type { RecordType } from '@loafbook/core/records/registry';
import Chance from 'chance';

import { Scheduler } from './scheduler';

/** Each is counted when it takes effect, not when it is scheduled. */
export const FAULT_NAMES = [
  'lostRequest',
  'lostResponse',
  'repeatedPush',
  'overlappingPush',
  'failedTransaction',
  'crashBeforeWrite',
  'crashAfterWrite',
  'restart',
  'fullStorage',
  'clearedCache',
  'doubleSubmission',
  'skewedClock',
  'outage',
  'longOutage',
  'pagedSnapshot',
  'roleChange',
  'vanSaleAfterClose',
  'deactivation',
] as const;

export type EventName = (typeof FAULT_NAMES)[number] | `${RecordType} ${'accepted' | 'rejected'}`;
export type EventCounts = Map<EventName, number>;

export class Runtime {
  readonly scheduler = new Scheduler();
  readonly random: Chance.Chance;
  /** Errors that no injected fault explains. */
  readonly errors: unknown[] = [];

  constructor(
    seed: number,
    private readonly eventCounts: EventCounts
  ) {
    this.random = new Chance(seed);
  }

  readonly createId = () => this.random.guid({ version: 4 });

  readonly reportError = (error: unknown) => void this.errors.push(error);

  pickInteger(min: number, max: number) {
    return this.random.integer({ min, max });
  }

  pickBoolean(truePercent: number) {
    return this.random.bool({ likelihood: truePercent });
  }

  pickElement<Element>(elements: readonly Element[]) {
    return elements.length > 0 ? this.random.pickone([...elements]) : undefined;
  }

  /** Picks one to three distinct elements, or none from an empty list. */
  pickSubset<Element>(elements: Element[]) {
    return elements.length > 0 ? this.random.pickset(elements, this.pickInteger(1, 3)) : [];
  }

  countEvent(name: EventName) {
    this.eventCounts.set(name, (this.eventCounts.get(name) ?? 0) + 1);
  }

  /** Decides whether a fault occurs now, and counts it if so. */
  sampleFault(name: EventName, percent: number) {
    const doesOccur = this.pickBoolean(percent);
    if (doesOccur) this.countEvent(name);
    return doesOccur;
  }
}
