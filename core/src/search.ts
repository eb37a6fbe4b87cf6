const HOOKED_LETTERS = [
  ['ɓ', 'b'],
  ['ɗ', 'd'],
  ['ƙ', 'k'],
  ['ƴ', 'y'],
] as const;

/** Removes case, accents and extra spaces. Hausa's hooked letters have no Unicode decomposition. */
export function normalizeName(name: string): string {
  const unaccented = name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  return HOOKED_LETTERS.reduce(
    (text, [hooked, plain]) => text.replaceAll(hooked, plain),
    unaccented
  )
    .trim()
    .replace(/\s+/g, ' ');
}

/**
 * Normalises the elements' text once. The returned function lists the elements that contain every
 * word of a query.
 */
export function createSearch<Element>(
  elements: readonly Element[],
  getText: (element: Element) => string
): (query: string) => Element[] {
  const entries = elements.map((element) => ({ element, text: normalizeName(getText(element)) }));
  return (query) => {
    const words = normalizeName(query).split(' ');
    return entries
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .map(({ element }) => element);
  };
}
