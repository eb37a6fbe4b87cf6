// A filter chip that shows a range of days and opens the range picker.
import { findPreset } from '@loafbook/core/dayRanges';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/state/books';
import { Chip, loadCalendar } from '@/ui';

import { useDateFormat } from '../useDateFormat';
import { DayRangePicker, type DayRangeSelection } from './DayRangePicker';

export function DayRangeChip(selection: DayRangeSelection): ReactElement {
  const { value } = selection;
  const { t } = useTranslation();
  const today = useToday();
  const { formatDayRange } = useDateFormat();
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => void loadCalendar(), []);

  function getLabel(): string {
    if (!value) return t('dates.range.title');
    const preset = findPreset(value, today);
    return preset ? t(`dates.${preset}`) : formatDayRange(value);
  }

  return (
    <>
      <Chip
        role="button"
        icon="calendar"
        label={getLabel()}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DayRangePicker {...selection} onClose={() => setIsOpen(false)} />}
    </>
  );
}
