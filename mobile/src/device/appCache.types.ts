/** Activates the downloaded version, then restarts the app unless `signal` has aborted. */
export type ApplyUpdate = (signal: AbortSignal) => void;

/** Keeps the app's files on the device. Calls `onUpdateReady` once a newer version is downloaded. */
export type CacheAppFiles = (onUpdateReady: (applyUpdate: ApplyUpdate) => void) => void;
