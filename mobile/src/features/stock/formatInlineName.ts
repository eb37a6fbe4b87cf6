/** Lowercases "Flour" for use inside a sentence, but keeps a brand such as "Golden Penny". */
export function formatInlineName(name: string): string {
  return /^.[^A-Z]*$/.test(name) ? name.toLowerCase() : name;
}
