import { useEffect, useState } from 'react';

import type { PickerOption } from '@/ui';

/** Loads the list on demand. Until then, or if that fails, `currentTimeZone` is the only option. */
export function useTimeZoneOptions(currentTimeZone: string): PickerOption[] {
  const [options, setOptions] = useState<PickerOption[]>();
  useEffect(() => {
    import('./timeZoneOptions').then(
      ({ listTimeZoneOptions }) => setOptions(listTimeZoneOptions(currentTimeZone)),
      console.warn
    );
  }, [currentTimeZone]);
  return options ?? [{ value: currentTimeZone, label: currentTimeZone }];
}
