import type { Books } from '@loafbook/core/books/books';
import { canAccessOutlet } from '@loafbook/core/permissions';
import type { RecordData, RecordType } from '@loafbook/core/records/registry';
import type { Member } from '@loafbook/core/team/tables';

import type { Runtime } from '../runtime';

export interface ActionContext {
  runtime: Runtime;
  /** The books on the acting device, which may be out of date. */
  books: Books;
  member: Member;
  /** The `id` of the member who stays an active Owner throughout. */
  founderId: string;
}

export interface Action<Type extends RecordType> {
  /** Relative frequency among the actions that the member's role permits. */
  weight: number;
  /** Returns undefined if the books hold nothing to act on. */
  buildData(context: ActionContext): RecordData<Type> | undefined;
}

export type Actions = { [Type in RecordType]: Action<Type> };

export function pickOutletId({ runtime, books, member }: ActionContext) {
  const outlets = books.listRows('outlet').filter(({ id }) => canAccessOutlet(member, id));
  // A driver without an outlet has access to none.
  return runtime.random.pickone(outlets.length > 0 ? outlets : books.listRows('outlet')).id;
}

/** Returns undefined instead of an empty list. */
export function pickIds(runtime: Runtime, rows: { id: string }[]) {
  const ids = runtime.pickSubset(rows).map(({ id }) => id);
  return ids.length > 0 ? ids : undefined;
}
