import { configure } from 'safe-stable-stringify';

/** Sorts keys and escapes NUL. The depth limit prevents a stack overflow. */
export const toCanonicalJson = configure({ maximumDepth: 16 });
