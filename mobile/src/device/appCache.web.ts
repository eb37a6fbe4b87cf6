// The service worker, which lets the app open without a network and downloads new versions.
import { HOUR_MS } from '@loafbook/core/calendar';

import type { CacheAppFiles } from './appCache.types';

/** The app still works after a failure, and the next check also repeats a failed first install. */
function checkForUpdate(): void {
  navigator.serviceWorker
    .register('/service-worker.js')
    .then((registration) => registration.update())
    .catch(console.warn);
}

/** Not workbox-window, which stops listening after one background update, even a failed one. */
function subscribeToWaitingWorker(
  registration: ServiceWorkerRegistration,
  listener: () => void
): void {
  function checkWorkers(): void {
    if (registration.waiting) listener();
    registration.installing?.addEventListener('statechange', checkWorkers, { once: true });
  }
  registration.addEventListener('updatefound', checkWorkers);
  checkWorkers();
}

function applyUpdate({ waiting }: ServiceWorkerRegistration, signal: AbortSignal): void {
  // Another tab may have activated the worker already.
  if (!waiting) return location.reload();
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload(), { signal });
  waiting.postMessage({ type: 'SKIP_WAITING' });
}

export const cacheAppFiles: CacheAppFiles = (onUpdateReady) => {
  // Some browsers omit the API in private windows.
  if (!('serviceWorker' in navigator)) return;
  // A browser checks by itself only on navigation, and a counter's tab may stay open for weeks.
  window.addEventListener('load', checkForUpdate);
  window.addEventListener('online', checkForUpdate);
  setInterval(checkForUpdate, HOUR_MS);
  // `ready` resolves once a worker is active, so any waiting worker is a newer version.
  void navigator.serviceWorker.ready.then((registration) =>
    subscribeToWaitingWorker(registration, () =>
      onUpdateReady((signal) => applyUpdate(registration, signal))
    )
  );
};
