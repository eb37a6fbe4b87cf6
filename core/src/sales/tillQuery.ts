import { normalizeName } from '../search';

const QUANTITY_PREFIX = /^([1-9]\d{0,2},\d{3}|[1-9]\d{0,5})(?:\s*[*×]\s*|\s*x\s+|\s+)(.*)$/i;

interface TillQuery {
  units: number;
  searchText: string;
}

/** Splits "12 loaf" into units and search text, unless a product's name starts with the query. */
export function parseTillQuery(query: string, products: readonly { name: string }[]): TillQuery {
  const [, unitsText, searchText = ''] = QUANTITY_PREFIX.exec(query.trimStart()) ?? [];
  const namePrefix = normalizeName(query);
  if (!unitsText || products.some(({ name }) => normalizeName(name).startsWith(namePrefix))) {
    return { units: 1, searchText: query };
  }
  return { units: Number(unitsText.replace(',', '')), searchText };
}

/** Prefers an exact name, which typing could not otherwise single out from longer names. */
export function findBestMatch<Product extends { name: string }>(
  matches: readonly Product[],
  searchText: string
): Product | undefined {
  const typedName = normalizeName(searchText);
  if (typedName === '') return undefined;
  return matches.find(({ name }) => normalizeName(name) === typedName) ?? matches[0];
}
