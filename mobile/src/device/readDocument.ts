// Reads the copy that the document picker made in the app's cache, then deletes it.
import { File } from 'expo-file-system';

import type { ReadDocument } from './readDocument.types';

export const readDocument: ReadDocument = async ({ uri }) => {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
};
