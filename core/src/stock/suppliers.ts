import { deriveRowId } from '../ids';
import type { RuleContext } from '../records/recordDefinition';
import { normalizeName } from '../search';

/** Returns the supplier's first spelling, so that case and spacing never split their purchases. */
export function saveSupplier({ books, bakery }: RuleContext, name: string): string {
  const id = deriveRowId(bakery.id, `supplier:${normalizeName(name)}`);
  const existing = books.getRow('supplier', id);
  if (existing) return existing.name;
  books.putRow('supplier', { id, name });
  return name;
}
