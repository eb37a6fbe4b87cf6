// Collection helpers that Hermes does not provide.

export function groupBy<Element, Key>(
  elements: readonly Element[],
  getKey: (element: Element) => Key
): Map<Key, Element[]> {
  const groups = new Map<Key, Element[]>();
  for (const element of elements) {
    const key = getKey(element);
    const group = groups.get(key);
    if (group) group.push(element);
    else groups.set(key, [element]);
  }
  return groups;
}

/** Returns a copy in ascending order of the first key, then the next. The sort is stable. */
export function sortBy<Element>(
  elements: readonly Element[],
  ...keySelectors: ((element: Element) => string | number | bigint)[]
): Element[] {
  return [...elements].sort((left, right) => {
    for (const getKey of keySelectors) {
      const leftKey = getKey(left);
      const rightKey = getKey(right);
      if (leftKey !== rightKey) return leftKey < rightKey ? -1 : 1;
    }
    return 0;
  });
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
