// How complete and how recent a report's figures are.
import { addDays, type Day, type DayRange } from '@loafbook/core/calendar';
import { sortBy } from '@loafbook/core/collections';
import { useTranslation } from 'react-i18next';

import { useDateFormat } from '@/features/shared/useDateFormat';
import { useIsOnline } from '@/state/syncStatus';
import { useSyncTime } from '@/state/syncTime';
import type { TotalsResult } from '@/state/totals';

export interface Coverage extends Pick<TotalsResult<unknown>, 'status'> {
  /** The first day that needs no server, if one is known. */
  firstDeviceDay?: Day;
}

/** The result is complete only if every part is. */
export function mergeCoverage(...parts: Coverage[]): Coverage {
  const status = (['unavailable', 'loading'] as const).find((candidate) =>
    parts.some((part) => part.status === candidate)
  );
  const firstDays = parts.flatMap(({ firstDeviceDay }) => firstDeviceDay ?? []);
  return { status: status ?? 'complete', firstDeviceDay: sortBy(firstDays, (day) => day).at(-1) };
}

export function getMissingRange({ from, to }: DayRange, { firstDeviceDay }: Coverage): DayRange {
  const hasDeviceDays = firstDeviceDay && firstDeviceDay > from && firstDeviceDay <= to;
  return { from, to: hasDeviceDays ? addDays(firstDeviceDay, -1) : to };
}

/** Says when the device last synced. It is null while online. */
export function useOfflineMessage(): string | null {
  const { t } = useTranslation();
  const { formatFullInstant } = useDateFormat();
  const syncTime = useSyncTime();
  if (useIsOnline()) return null;
  return syncTime
    ? t('reports.freshness.syncedAt', { time: formatFullInstant(syncTime) })
    : t('reports.freshness.offline');
}
