// The stored form of row changes. Start-up time grows with its size, so it holds each id once.
import { z } from 'zod';

import type { StoredChange } from './secureRecipes';

/** A change without a row holds its id instead. */
type PackedChange = [kind: string, rowOrId: { id: string } | string];

export function packChanges(changes: readonly StoredChange[]): PackedChange[] {
  return changes.map(({ kind, id, row }) => [kind, row ?? id]);
}

function unpackChange([kind, rowOrId]: PackedChange): StoredChange {
  const change =
    typeof rowOrId === 'string'
      ? { kind, id: rowOrId, row: null }
      : { kind, id: rowOrId.id, row: rowOrId };
  return change as StoredChange;
}

function isPackedChange(value: unknown): boolean {
  if (!Array.isArray(value)) return false;
  const [kind, rowOrId] = value;
  return typeof kind === 'string' && typeof (rowOrId?.id ?? rowOrId) === 'string';
}

/** Not an object schema, whose copy of each row takes twice as long as parsing its JSON. */
export const packedChangesSchema = z
  .custom<PackedChange[]>((value) => Array.isArray(value) && value.every(isPackedChange))
  .transform((changes) => changes.map(unpackChange));
