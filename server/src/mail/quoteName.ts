/** Keeps a user's text on one line, so that it cannot pass for a paragraph of the message. */
export function quoteName(name: string): string {
  return `"${name.replace(/\s+/g, ' ')}"`;
}
