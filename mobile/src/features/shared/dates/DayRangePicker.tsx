// Chooses a range of the bakery's days up to today, by a preset or by two taps on a calendar.
import type { Day, DayRange } from '@loafbook/core/calendar';
import {
  createDayRange,
  findPreset,
  getPresetRange,
  RANGE_PRESETS,
} from '@loafbook/core/dayRanges';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/state/books';
import { Button, Calendar, Chip, PickerModal, Row, Text } from '@/ui';

import { useDateFormat } from '../useDateFormat';

export interface DayRangeSelection {
  value: DayRange | null;
  onChange: (range: DayRange) => void;
  /** Adds the choice of no range. */
  onClear?: () => void;
}

export function DayRangePicker({
  value,
  onChange,
  onClear,
  onClose,
}: DayRangeSelection & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDayRange } = useDateFormat();
  const [selection, setSelection] = useState(value);
  const [anchorDay, setAnchorDay] = useState<Day | null>(null);
  const selectedPreset = selection && findPreset(selection, today);

  function selectDay(day: Day): void {
    setSelection(createDayRange(anchorDay ?? day, day));
    setAnchorDay(anchorDay ? null : day);
  }

  function applyRange(range: DayRange | null): void {
    onClose();
    if (range) onChange(range);
    else onClear?.();
  }

  function describeSelection(): string {
    if (!selection) return t('dates.range.chooseFirst');
    const days = formatDayRange(selection);
    return anchorDay ? t('dates.range.chooseLast', { day: days }) : days;
  }

  return (
    <PickerModal
      title={t('dates.range.title')}
      onClose={onClose}
      footer={
        <>
          <Text variant="bodyBold" align="center" aria-live="polite">
            {describeSelection()}
          </Text>
          <Button
            label={t('dates.range.apply')}
            isDisabled={!selection}
            onPress={() => applyRange(selection)}
          />
        </>
      }
    >
      <Row wrap gap="xs" role="radiogroup" aria-label={t('dates.range.presets')}>
        {onClear && (
          <Chip
            role="radio"
            label={t('dates.range.all')}
            isSelected={!selection}
            onPress={() => applyRange(null)}
          />
        )}
        {RANGE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={t(`dates.${preset}`)}
            isSelected={preset === selectedPreset}
            onPress={() => applyRange(getPresetRange(preset, today))}
          />
        ))}
      </Row>
      <Calendar today={today} maxDay={today} selection={selection} onDayPress={selectDay} />
    </PickerModal>
  );
}
