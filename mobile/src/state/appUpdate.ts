// A downloaded version of the web app that waits for the user to start it.
import { createStore, useStore } from 'zustand';

import type { ApplyUpdate } from '@/device/appCache.types';

const updateStore = createStore<{ applyUpdate: ApplyUpdate | null }>(() => ({ applyUpdate: null }));

export function offerUpdate(applyUpdate: ApplyUpdate): void {
  updateStore.setState({ applyUpdate });
}

/** Returns null until a newer version is ready. */
export function useAppUpdate(): ApplyUpdate | null {
  return useStore(updateStore).applyUpdate;
}
