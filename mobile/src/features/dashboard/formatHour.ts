import { i18next } from '@/i18n';

/** Formats an hour from 0 to 23 as "7 am". */
export function formatHour(hour: number): string {
  return i18next.t(hour < 12 ? 'dashboard.hour.am' : 'dashboard.hour.pm', {
    hour: hour % 12 || 12,
  });
}
