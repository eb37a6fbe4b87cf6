/** A phone app's code and fonts are installed with it, so there is nothing to cache. */
export function cacheAppFiles(): void {}
