// Saves a file through the browser's downloads.
import type { ShareFile, ShareRemoteFile } from './shareFile.types';

/** A browser may read the object URL only after it has asked where to save the file. */
const REVOKE_DELAY_MS = 60_000;

export const shareRemoteFile: ShareRemoteFile = async ({ name, url }) => {
  const link = document.createElement('a');
  link.href = url;
  link.download = name;
  link.click();
  return 'downloaded';
};

export const shareFile: ShareFile = ({ name, mimeType, bytes }) => {
  const url = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  setTimeout(() => URL.revokeObjectURL(url), REVOKE_DELAY_MS);
  return shareRemoteFile({ name, mimeType, url });
};
