// Display, feedback and printer settings, shared by everyone who uses this device.
import { z } from 'zod';
import { createStore, useStore } from 'zustand';

import type { StoredValues } from '@/sync/storedValues';

const STORAGE_KEY = 'preferences';

export const RECEIPT_WIDTHS_MM = [58, 80] as const;

const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  largeTouch: z.boolean().default(false),
  reducedMotion: z.boolean().default(false),
  haptics: z.boolean().default(true),
  receiptWidthMm: z.literal(RECEIPT_WIDTHS_MM).default(58),
});
export type Preferences = z.output<typeof preferencesSchema>;

const DEFAULT_PREFERENCES = preferencesSchema.parse({});
const preferencesStore = createStore(() => DEFAULT_PREFERENCES);
let stopPersisting: (() => void) | undefined;

export function usePreferences(): Preferences {
  return useStore(preferencesStore);
}

export function setPreferences(changes: Partial<Preferences>): void {
  preferencesStore.setState(changes);
}

/** Loads the stored preferences and saves every later change. */
export async function restorePreferences(
  storage: StoredValues,
  reportError: (error: unknown) => void
): Promise<void> {
  stopPersisting?.();
  setPreferences((await storage.readValue(STORAGE_KEY, preferencesSchema)) ?? DEFAULT_PREFERENCES);
  stopPersisting = preferencesStore.subscribe((preferences) => {
    storage.writeValue(STORAGE_KEY, preferences).catch(reportError);
  });
}
