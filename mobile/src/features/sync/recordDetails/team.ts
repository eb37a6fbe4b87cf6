import { i18next } from '@/i18n';

import { formatHour } from '../../dashboard/formatHour';
import { getRowName, joinDetails } from '../../shared/names';
import type { DetailBuilders } from './types';

const { t } = i18next;

export const teamDetails = {
  'outlet.save': ({ name }) => ({ subtitle: name }),
  'bakery.update': ({
    name,
    address,
    phone,
    currency,
    timeZone,
    minMarginPercent: percent,
    summaryHour,
  }) => ({
    subtitle: joinDetails(
      name,
      address,
      phone,
      currency,
      timeZone,
      percent !== undefined && t('sync.fields.minMargin', { percent }),
      summaryHour === null && t('losses.summaryMail.details.off'),
      typeof summaryHour === 'number' &&
        t('losses.summaryMail.details.on', { hour: formatHour(summaryHour) })
    ),
  }),
  'member.update': ({ memberId, role, outletId, active }, books) => ({
    subtitle: joinDetails(
      getRowName(books, 'member', memberId),
      role && t(`account.roles.${role}`),
      outletId && getRowName(books, 'outlet', outletId),
      active !== undefined && t(active ? 'sync.fields.reactivation' : 'sync.fields.deactivation')
    ),
  }),
  'member.rename': ({ name }) => ({ subtitle: name }),
} satisfies Partial<DetailBuilders>;
