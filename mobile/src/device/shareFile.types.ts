export interface SharedFile {
  /** Includes the extension, and no directory. */
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** "offered" means that a share sheet opened, whether or not the user then sent the file. */
export type ShareFile = (file: SharedFile) => Promise<'offered' | 'downloaded'>;

/** Streams `url` to storage, so that the file is never in the app's memory. */
export type ShareRemoteFile = (
  file: Omit<SharedFile, 'bytes'> & { url: string }
) => ReturnType<ShareFile>;
