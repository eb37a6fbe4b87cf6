// Chooses one of the bakery's days with one tap.
import { addDays, isDayInRange, type Day } from '@loafbook/core/calendar';
import { getMonthStart } from '@loafbook/core/dayRanges';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/state/books';
import { Calendar, Chip, type DayLimits, PickerModal, Row } from '@/ui';

interface DayPickerProps extends DayLimits {
  title: string;
  value: Day | null;
  onChange: (day: Day) => void;
  onClose: () => void;
}

export function DayPicker({
  title,
  value,
  minDay,
  maxDay,
  onChange,
  onClose,
}: DayPickerProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const presets = [
    { label: t('dates.today'), day: today },
    { label: t('dates.yesterday'), day: addDays(today, -1) },
    { label: t('dates.lastMonthEnd'), day: addDays(getMonthStart(today), -1) },
  ].filter(({ day }) => isDayInRange(day, { from: minDay ?? day, to: maxDay ?? day }));

  function selectDay(day: Day): void {
    onClose();
    onChange(day);
  }

  return (
    <PickerModal title={title} onClose={onClose}>
      <Row wrap gap="xs">
        {presets.map(({ label, day }) => (
          <Chip key={label} label={label} onPress={() => selectDay(day)} />
        ))}
      </Row>
      <Calendar
        today={today}
        minDay={minDay}
        maxDay={maxDay}
        selection={value ? { from: value, to: value } : null}
        onDayPress={selectDay}
      />
    </PickerModal>
  );
}
