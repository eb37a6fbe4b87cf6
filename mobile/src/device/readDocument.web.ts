// Reads a file from the browser's file chooser.
import type { ReadDocument } from './readDocument.types';

export const readDocument: ReadDocument = async ({ file, name }) => {
  if (!file) throw new Error(`The document picker returned no File for "${name}"`);
  return new Uint8Array(await file.arrayBuffer());
};
