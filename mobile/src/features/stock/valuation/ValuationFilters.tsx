// Chooses the valuation's day and, in a bakery with several, its outlet.
import { addDays, type Day } from '@loafbook/core/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/state/books';
import { useOutlets } from '@/state/outlets';
import { Chip, Row, Segments } from '@/ui';

import { DayPicker } from '../../shared/dates/DayPicker';
import { useDateFormat } from '../../shared/useDateFormat';

const ALL_OUTLETS = 'all';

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
  const outlets = useOutlets();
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
      </Row>
      {outlets.length > 1 && (
        <Segments
          label={t('valuation.columns.outlet')}
          options={[
            { value: ALL_OUTLETS, label: t('valuation.allOutlets') },
            ...outlets.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={filter.outletId ?? ALL_OUTLETS}
          onChange={(value) =>
            onChange({ ...filter, outletId: value === ALL_OUTLETS ? undefined : value })
          }
        />
      )}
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
