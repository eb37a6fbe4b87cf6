// Runs the activities through core's rules in memory, and collects the records that they make.
import { applyChanges, type MemoryBooks } from '@loafbook/core/books/memoryBooks';
import {
  addDays,
  getDayStart,
  getLocalDay,
  HOUR_MS,
  toInstant,
  type Day,
  type Instant,
} from '@loafbook/core/calendar';
import { sortBy } from '@loafbook/core/collections';
import type { Role } from '@loafbook/core/permissions';
import { applyRecord } from '@loafbook/core/records/applyRecord';
import type { RecordEnvelope } from '@loafbook/core/records/envelope';
import type { RefusalReason } from '@loafbook/core/records/refusal';
import type { Bakery, Member } from '@loafbook/core/team/tables';
import Chance from 'chance';

import { ACTIVITIES } from './activities';
import type { Task, TaskContext } from './activity';
import { getSampleId, SAMPLE_DEVICE_ID } from './ids';
import type { OutletIds } from './outlets';
import { saveCatalogue } from './saveCatalogue';

export interface SampleBakery {
  bakery: Bakery;
  /** The Owner's books. The simulation writes to them. */
  books: MemoryBooks;
  outletIds: OutletIds;
  /** The sample members who are still active. */
  members: Partial<Record<Role, Member>>;
}

export interface SampleRecord {
  role: Role;
  record: RecordEnvelope;
}

export interface SimulationResult {
  records: SampleRecord[];
  /** Empty unless changes made in the app conflict with the plan. */
  refusals: RefusalReason[];
}

interface TimedTask extends Pick<Task, 'execute'> {
  /** Seeds the task's randomness and its record ids. */
  key: string;
  at: Instant;
}

function planDay(day: Day, timeZone: string): TimedTask[] {
  const dayStartMs = Date.parse(getDayStart(day, timeZone));
  const tasks = Object.entries(ACTIVITIES).flatMap(([name, planActivity]) =>
    planActivity(day, new Chance(`${day}:${name}`)).map(({ hour, execute }, index) => ({
      key: `${day}:${name}:${index}`,
      at: toInstant(dayStartMs + hour * HOUR_MS),
      execute,
    }))
  );
  return sortBy(tasks, (task) => task.at);
}

function executeTask(sample: SampleBakery, task: TimedTask, result: SimulationResult): void {
  const { bakery, books, outletIds, members } = sample;
  const { key, at } = task;
  let recordCount = 0;

  const submitRecord: TaskContext['submitRecord'] = (role, type, data, options) => {
    const author = members[role];
    if (!author) return;
    recordCount += 1;
    const id = getSampleId('record', `${key}:${recordCount}`);
    const record = { id, deviceId: SAMPLE_DEVICE_ID, type, at, data, ...options };
    const outcome = applyRecord(books, record, {
      bakeryId: bakery.id,
      author,
      at,
      sequence: result.records.length + 1,
      isLate: () => record.offline ?? false,
      lastStep: 'moves',
    });
    if (outcome.ok) {
      applyChanges(books, outcome.changes);
      result.records.push({ role, record });
    } else {
      result.refusals.push(outcome.reason);
    }
  };
  task.execute({ books, outletIds, members, at, random: new Chance(key), submitRecord });
}

/** Saves what the books lack of the catalogue, then executes the tasks in (`after`, `until`]. */
export function simulateTrade(
  sample: SampleBakery,
  after: Instant,
  until: Instant
): SimulationResult {
  const { timeZone } = sample.bakery;
  const result: SimulationResult = { records: [], refusals: [] };
  executeTask(sample, { key: `${until}:catalogue`, at: after, execute: saveCatalogue }, result);

  const lastDay = getLocalDay(until, timeZone);
  for (let day = getLocalDay(after, timeZone); day <= lastDay; day = addDays(day, 1)) {
    for (const task of planDay(day, timeZone)) {
      if (task.at > after && task.at <= until) executeTask(sample, task, result);
    }
  }
  return result;
}
