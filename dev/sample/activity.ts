// The interface between the simulation and the files in activities/.
import type { Books } from '@loafbook/core/books/books';
import type { Day, Instant } from '@loafbook/core/calendar';
import type { Role } from '@loafbook/core/permissions';
import type { RecordEnvelope } from '@loafbook/core/records/envelope';
import type { RecordData, RecordType } from '@loafbook/core/records/registry';
import type { Member } from '@loafbook/core/team/tables';

import type { OutletIds } from './outlets';

export type RecordOptions = Partial<Pick<RecordEnvelope, 'id' | 'offline' | 'override'>>;

export interface TaskContext {
  /** Includes every earlier simulated record, and all changes made in the app. */
  books: Books;
  outletIds: OutletIds;
  /** The sample members who are still active. */
  members: Partial<Record<Role, Member>>;
  at: Instant;
  random: Chance.Chance;
  /** Applies a record as the sample member of `role`. A record that core refuses is dropped. */
  submitRecord<Type extends RecordType>(
    role: Role,
    type: Type,
    data: RecordData<Type>,
    options?: RecordOptions
  ): void;
}

export interface Task {
  /** Local time in hours, from 0 to under 24: 6.5 is 06:30. */
  hour: number;
  /** Must decide from `context.books`, because earlier tasks may have run in another process. */
  execute(context: TaskContext): void;
}

/** Plans one kind of work for `day`. `random` is seeded, so a day always has the same plan. */
export type Activity = (day: Day, random: Chance.Chance) => Task[];
