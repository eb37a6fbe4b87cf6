import { DAY_MS, HOUR_MS, MINUTE_MS, type Instant } from '@loafbook/core/calendar';

import { i18next } from '@/i18n';

/** Formats as "38 min", "2 h 5 min" or "3 days". */
export function formatElapsedTime(from: Instant, to: Instant): string {
  const elapsedMs = Date.parse(to) - Date.parse(from);
  if (elapsedMs < MINUTE_MS) return i18next.t('production.elapsed.underMinute');
  if (elapsedMs >= DAY_MS) {
    return i18next.t('production.elapsed.days', { count: Math.floor(elapsedMs / DAY_MS) });
  }
  const hours = Math.floor(elapsedMs / HOUR_MS);
  const minutes = Math.floor((elapsedMs % HOUR_MS) / MINUTE_MS);
  return i18next.t(`production.elapsed.${hours > 0 ? 'hours' : 'minutes'}`, { hours, minutes });
}
