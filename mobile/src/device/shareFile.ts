// Shares a file through the phone's share sheet.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ShareFile, ShareRemoteFile } from './shareFile.types';

/** The receiving app may read a file after the sheet closes, so only the next share deletes it. */
function createEmptyDirectory(name: string): Directory {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

export const shareFile: ShareFile = async ({ name, mimeType, bytes }) => {
  const file = new File(createEmptyDirectory('shared'), name);
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
  return 'offered';
};

export const shareRemoteFile: ShareRemoteFile = async ({ name, mimeType, url }) => {
  // It has its own directory, so that sharing a receipt meanwhile does not delete it.
  const file = new File(createEmptyDirectory('downloads'), name);
  await File.downloadFileAsync(url, file);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
  return 'offered';
};
