import type { CacheAppFiles } from './appCache.types';

/** A phone's app store installs and updates the code and fonts, so there is nothing to cache. */
export const cacheAppFiles: CacheAppFiles = () => {};
