// Wording that the settlement sheet and its shared text have in common.
import type { TripLine } from '@loafbook/core/distribution/tables';
import type { TripResult } from '@loafbook/core/distribution/tripResult';
import type { Money } from '@loafbook/core/money';

import { i18next } from '@/i18n';

import { joinDetails } from '../../shared/names';
import type { NamedTripLine } from './tripDetails';

const EXTRA_COUNT_FIELDS = ['customerReturns', 'wasted', 'damaged'] as const;

export function describeTripResult(
  { shortUnits, surplusUnits, cashShort, cashOver }: TripResult,
  formatMoney: (amount: Money) => string
): string {
  return joinDetails(
    shortUnits > 0 && i18next.t('trip.result.shortUnits', { count: shortUnits }),
    cashShort > 0 && i18next.t('trip.result.cashShort', { amount: formatMoney(cashShort) }),
    surplusUnits > 0 && i18next.t('trip.result.surplusUnits', { count: surplusUnits }),
    cashOver > 0 && i18next.t('trip.result.cashOver', { amount: formatMoney(cashOver) })
  );
}

/** Describes the counts that have no column, without which the line would not add up. */
export function describeExtraCounts(line: TripLine): string {
  return joinDetails(
    ...EXTRA_COUNT_FIELDS.map(
      (field) => line[field] > 0 && i18next.t(`trip.table.${field}`, { units: line[field] })
    )
  );
}

export function describeLine(line: NamedTripLine, isClosed: boolean): string {
  const { name, accepted, sold, broughtBack, shortage } = line;
  return joinDetails(
    i18next.t('trip.line.taken', { name, accepted, sold }),
    describeExtraCounts(line),
    isClosed && i18next.t('trip.line.back', { units: broughtBack }),
    shortage > 0 && i18next.t('trip.line.short', { units: shortage }),
    shortage < 0 && i18next.t('trip.line.surplus', { units: -shortage })
  );
}
