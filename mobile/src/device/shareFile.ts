// Shares a file through the phone's share sheet.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ShareFile } from './shareFile.types';

export const shareFile: ShareFile = async ({ name, mimeType, bytes }) => {
  // The receiving app may read the file after the sheet closes, so the next share deletes it.
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();

  const file = new File(directory, name);
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
  return 'offered';
};
