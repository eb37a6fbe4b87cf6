// The sale list's filter chips. A seller, mode or hour comes from a report and can only be cleared.
import type { HistoryFilter } from '@loafbook/core/history/kinds';
import { SALE_MODES } from '@loafbook/core/sales/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectCustomerOptions } from '@/features/customers/selectCustomerOptions';
import { formatHour } from '@/features/dashboard/formatHour';
import { DayRangeChip } from '@/features/shared/dates/DayRangeChip';
import { FilterChip } from '@/features/shared/FilterChip';
import { getUserName, joinDetails } from '@/features/shared/names';
import { OutletChip } from '@/features/shared/OutletChip';
import { useBooks } from '@/state/books';
import { Chip, Row } from '@/ui';

export function SaleFilters({ filter }: { filter: HistoryFilter<'sale'> }): ReactElement {
  const { t } = useTranslation();
  const { from, to, hour, userId = '' } = filter;
  const customerOptions = useBooks(selectCustomerOptions);
  const mode = SALE_MODES.find((candidate) => candidate === filter.mode);
  const linkLabel = joinDetails(
    useBooks(getUserName, userId),
    mode && t(`reports.revenue.modes.${mode}`),
    hour !== undefined &&
      t('salesHistory.hour', { from: formatHour(hour), to: formatHour((hour + 1) % 24) })
  );
  return (
    <Row wrap gap="xs">
      <FilterChip
        icon="user"
        label={t('salesHistory.customer')}
        allLabel={t('salesHistory.allCustomers')}
        options={customerOptions}
        value={filter.customerId}
        onChange={(customerId) => router.setParams({ customerId })}
      />
      <DayRangeChip
        value={from && to ? { from, to } : null}
        onChange={(range) => router.setParams({ ...range })}
        onClear={() => router.setParams({ from: undefined, to: undefined })}
      />
      <OutletChip
        outletId={filter.outletId}
        onChange={(outletId) => router.setParams({ outletId })}
      />
      {linkLabel !== '' && (
        <Chip
          icon="x"
          isSelected
          label={linkLabel}
          onPress={() => router.setParams({ userId: undefined, mode: undefined, hour: undefined })}
        />
      )}
    </Row>
  );
}
