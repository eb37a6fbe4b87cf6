// Chooses the valuation's day and, in a bakery with several, its outlet.
import { addDays, type Day } from '@loafbook/core/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/state/books';
import { Chip, Row } from '@/ui';

import { DayPicker } from '../../shared/dates/DayPicker';
import { OutletChip } from '../../shared/OutletChip';
import { useDateFormat } from '../../shared/useDateFormat';

/** An empty filter means now, at every outlet. */
export interface ValuationFilter {
  day?: Day;
  outletId?: string;
}

interface ValuationFiltersProps {
  filter: ValuationFilter;
  onChange: (filter: ValuationFilter) => void;
}

export function ValuationFilters({ filter, onChange }: ValuationFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useDateFormat();
  const yesterday = addDays(useToday(), -1);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Row wrap gap="xs">
        <Chip
          role="button"
          label={t('valuation.now')}
          isSelected={!filter.day}
          onPress={() => onChange({ ...filter, day: undefined })}
        />
        <Chip
          role="button"
          icon="calendar"
          label={filter.day ? formatRelativeDay(filter.day) : t('valuation.pastDay')}
          isSelected={filter.day !== undefined}
          onPress={() => setIsPickerOpen(true)}
        />
        <OutletChip
          outletId={filter.outletId}
          onChange={(outletId) => onChange({ ...filter, outletId })}
        />
      </Row>
      {isPickerOpen && (
        <DayPicker
          title={t('valuation.chooseDay')}
          value={filter.day ?? null}
          maxDay={yesterday}
          onChange={(day) => onChange({ ...filter, day })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
