// Chooses a report's days, by preset or calendar.
import { findPreset, getPresetRange } from '@loafbook/core/dayRanges';
import type { TotalsScope } from '@loafbook/core/finance/totalsQuery';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DayRangePicker } from '@/features/shared/dates/DayRangePicker';
import { useDateFormat } from '@/features/shared/useDateFormat';
import { useToday } from '@/state/books';
import { Chip, loadCalendar, Row, useTheme } from '@/ui';

const PRESETS = ['today', 'last7Days', 'thisMonth'] as const;

interface ScopeBarProps {
  scope: TotalsScope;
  onChange: (scope: TotalsScope) => void;
}

export function ScopeBar({ scope, onChange }: ScopeBarProps): ReactElement {
  const { t } = useTranslation();
  const isLargeTouch = useTheme().scale > 1;
  const today = useToday();
  const { formatDayRange } = useDateFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  useEffect(() => void loadCalendar(), []);
  const selectedPreset = PRESETS.find((preset) => preset === findPreset(scope, today));
  return (
    <Row wrap gap="xs">
      <Row
        wrap
        gap="xs"
        role="radiogroup"
        aria-label={t('dates.range.presets')}
        style={styles.presets}
      >
        {PRESETS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            isDense={isLargeTouch}
            label={t(`reports.scope.${preset}`)}
            isSelected={preset === selectedPreset}
            onPress={() => onChange({ ...scope, ...getPresetRange(preset, today) })}
          />
        ))}
      </Row>
      <Chip
        role="button"
        icon="calendar"
        isDense={isLargeTouch}
        label={selectedPreset ? t('reports.scope.pickDates') : formatDayRange(scope)}
        isSelected={!selectedPreset}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DayRangePicker
          value={scope}
          onChange={(range) => onChange({ ...scope, ...range })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ presets: { flexGrow: 1, flexShrink: 1 } });
