import type { RowChange } from '@loafbook/core/books/tables';
import type { PullResponse } from '@loafbook/core/sync/protocol';

/** The content of one or more pulls. Its three parts are always saved and applied together. */
export interface Page {
  changes: RowChange[];
  acknowledgedIds: string[];
  cursor: string;
}

export function toPage({ changes, cursor }: Pick<PullResponse, 'changes' | 'cursor'>): Page {
  return {
    changes: changes.filter((change) => change.kind !== 'acknowledgement'),
    acknowledgedIds: changes.filter(({ kind }) => kind === 'acknowledgement').map(({ id }) => id),
    cursor,
  };
}
