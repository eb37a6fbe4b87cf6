// Says which of a report's days are missing and, offline, when the device last synced.
import type { DayRange } from '@loafbook/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormat } from '@/features/shared/useDateFormat';
import { Notice } from '@/ui';

import { getMissingRange, useOfflineMessage, type Coverage } from './freshness';

interface FreshnessNoticeProps {
  scope: DayRange;
  /** A result of `useTotals`, or several through `mergeCoverage`. */
  coverage: Coverage;
  /** Offers to narrow the report to the days that the device holds. */
  onNarrow?: (range: DayRange) => void;
}

export function FreshnessNotice({
  scope,
  coverage,
  onNarrow,
}: FreshnessNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDayRange } = useDateFormat();
  const offlineMessage = useOfflineMessage();
  const { status, firstDeviceDay } = coverage;
  if (status === 'complete') return offlineMessage ? <Notice message={offlineMessage} /> : null;

  const missingRange = getMissingRange(scope, coverage);
  const days = formatDayRange(missingRange);
  if (status === 'loading') return <Notice message={t('reports.freshness.loading', { days })} />;

  const canNarrow = onNarrow && firstDeviceDay && missingRange.to < scope.to;
  return (
    <Notice
      status="warning"
      title={t('reports.freshness.missing', { days })}
      message={
        offlineMessage
          ? t('reports.freshness.needsConnection', { offlineMessage })
          : t('reports.freshness.failed')
      }
      action={
        canNarrow
          ? {
              label: t('reports.freshness.narrow'),
              onPress: () => onNarrow({ from: firstDeviceDay, to: scope.to }),
            }
          : undefined
      }
    />
  );
}
