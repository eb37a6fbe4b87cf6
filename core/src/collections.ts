// Collection helpers that Hermes does not provide.

export function groupBy<Element, Key>(
  elements: readonly Element[],
  getKey: (element: Element) => Key
): Map<Key, [Element, ...Element[]]> {
  const groups = new Map<Key, [Element, ...Element[]]>();
  for (const element of elements) {
    const key = getKey(element);
    const group = groups.get(key);
    if (group) group.push(element);
    else groups.set(key, [element]);
  }
  return groups;
}

/** Groups the elements that agree on every one of `fields`. */
export function groupByFields<Element>(
  elements: readonly Element[],
  [field, ...otherFields]: readonly (keyof Element)[]
): [Element, ...Element[]][] {
  const groups = [...groupBy(elements, (element) => field && element[field]).values()];
  if (otherFields.length === 0) return groups;
  return groups.flatMap((group) => groupByFields(group, otherFields));
}

type SortKey = string | number | bigint;

function compareKeys(left: readonly SortKey[], right: readonly SortKey[]): number {
  const index = left.findIndex((key, keyIndex) => key !== right[keyIndex]);
  if (index < 0) return 0;
  return (left[index] as SortKey) < (right[index] as SortKey) ? -1 : 1;
}

/**
 * Returns a copy in ascending order of the first key, then the next. The sort is stable, and a null
 * key sorts as an empty string.
 */
export function sortBy<Element>(
  elements: readonly Element[],
  ...keySelectors: ((element: Element) => SortKey | null)[]
): Element[] {
  // Each key is computed once, because some normalise a name.
  const entries = elements.map((element) => ({
    element,
    keys: keySelectors.map((getKey) => getKey(element) ?? ''),
  }));
  entries.sort((left, right) => compareKeys(left.keys, right.keys));
  return entries.map(({ element }) => element);
}

export function splitIntoChunks<Element>(
  elements: readonly Element[],
  chunkSize: number
): Element[][] {
  const chunks: Element[][] = [];
  for (let offset = 0; offset < elements.length; offset += chunkSize) {
    chunks.push(elements.slice(offset, offset + chunkSize));
  }
  return chunks;
}

/** Drops undefined values, so that spreading an edit leaves the other fields as they were. */
export function omitUndefined<Fields extends object>(fields: Fields): Partial<Fields> {
  const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries) as Partial<Fields>;
}

/** Equals `{ ...base, ...fields }`, which V8 runs ten times slower when `fields` are new. */
export function addFields<Base extends object, Fields extends object>(
  base: Base,
  fields: Fields
): Base & Fields {
  return Object.assign({}, base, fields);
}
