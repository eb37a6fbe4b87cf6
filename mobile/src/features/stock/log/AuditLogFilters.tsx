// The audit log's row of filter chips.
import type { Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import { MOVEMENT_TYPES } from '@loafbook/core/stock/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayRangeChip } from '@/features/shared/dates/DayRangeChip';
import { FilterChip } from '@/features/shared/FilterChip';
import { useBooks, usePermission } from '@/state/books';
import { Chip, type PickerOption, Row } from '@/ui';

import type { AuditLogFilter } from './useAuditLogFilter';

const FILTER_ICONS = {
  itemId: 'package',
  userId: 'user',
  type: 'tag',
  outletId: 'map-pin',
} as const;

/** Includes archived items and deactivated members, whose movements stay in the log. */
function selectOptions(books: Books, kind: 'item' | 'member' | 'outlet'): PickerOption[] {
  const options = books
    .listRows(kind)
    .map((row) => ({ value: 'userId' in row ? row.userId : row.id, label: row.name }));
  return sortBy(options, ({ label }) => label.toLowerCase());
}

export function AuditLogFilters({
  filter,
  isFiltered,
  updateFilter,
  clearFilter,
}: AuditLogFilter): ReactElement {
  const { t } = useTranslation();
  const itemOptions = useBooks(selectOptions, 'item');
  const userOptions = useBooks(selectOptions, 'member');
  const outletOptions = useBooks(selectOptions, 'outlet');
  const canSeeOutputs = usePermission('readRecipes');
  const typeOptions = MOVEMENT_TYPES.filter(
    (type) => canSeeOutputs || type !== 'production_output'
  ).map((type) => ({ value: type, label: t(`stock.log.types.${type}`) }));
  const { from, to } = filter;

  function renderChip(field: keyof typeof FILTER_ICONS, options: PickerOption[]): ReactElement {
    return (
      <FilterChip
        label={t(`auditLog.filters.${field}.label`)}
        allLabel={t(`auditLog.filters.${field}.all`)}
        icon={FILTER_ICONS[field]}
        options={options}
        value={filter[field]}
        onChange={(value) => updateFilter({ [field]: value })}
      />
    );
  }

  return (
    <Row wrap gap="xs" role="toolbar" aria-label={t('auditLog.filters.title')}>
      {renderChip('itemId', itemOptions)}
      {renderChip('userId', userOptions)}
      {renderChip('type', typeOptions)}
      {outletOptions.length > 1 && renderChip('outletId', outletOptions)}
      {filter.supplier && (
        <Chip
          icon="x"
          isSelected
          label={filter.supplier}
          onPress={() => updateFilter({ supplier: undefined })}
        />
      )}
      <DayRangeChip
        value={from && to ? { from, to } : null}
        onChange={updateFilter}
        onClear={() => updateFilter({ from: undefined, to: undefined })}
      />
      {isFiltered && <Chip icon="x" label={t('auditLog.filters.clear')} onPress={clearFilter} />}
    </Row>
  );
}
