// Says how wrong the device's clock is, and what to do about it.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@loafbook/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/ui';

const UNIT_DURATIONS_MS = { days: DAY_MS, hours: HOUR_MS, minutes: MINUTE_MS };

function selectUnit(durationMs: number): keyof typeof UNIT_DURATIONS_MS {
  if (durationMs >= DAY_MS) return 'days';
  return durationMs >= HOUR_MS ? 'hours' : 'minutes';
}

export function ClockNotice({ offsetMs }: { offsetMs: number }): ReactElement {
  const { t } = useTranslation();
  const durationMs = Math.round(Math.abs(offsetMs) / MINUTE_MS) * MINUTE_MS;
  const unit = selectUnit(durationMs);
  const duration = t(`sync.clock.${unit}`, {
    count: Math.round(durationMs / UNIT_DURATIONS_MS[unit]),
  });
  return (
    <Notice
      status="warning"
      title={t(offsetMs > 0 ? 'sync.clock.behind' : 'sync.clock.ahead', { duration })}
      message={t('sync.clock.advice')}
    />
  );
}
