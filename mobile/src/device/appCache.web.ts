/** Registers the service worker, which lets the app open without a network. */
export function cacheAppFiles(): void {
  // Some browsers omit the API in private windows.
  if (!('serviceWorker' in navigator)) return;
  window.addEventListener('load', () => {
    // The app still works after a failure, and the next start registers again.
    navigator.serviceWorker.register('/service-worker.js').catch(console.warn);
  });
}
