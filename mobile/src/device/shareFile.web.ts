// Saves a file through the browser's downloads.
import type { ShareFile } from './shareFile.types';

/** A browser may read the object URL only after it has asked where to save the file. */
const REVOKE_DELAY_MS = 60_000;

export const shareFile: ShareFile = async ({ name, mimeType, bytes }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
  return 'downloaded';
};
