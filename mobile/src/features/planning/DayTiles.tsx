// A single choice among the plan's days.
import { formatDay, type Day } from '@loafbook/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { borderWidths, radii, spacing } from '@/theme';
import { createThemedStyles, Figure, FlatPressable, Row, selectStyles, Surface, Text } from '@/ui';

interface DayTilesProps {
  days: Day[];
  value: Day;
  onChange: (day: Day) => void;
}

export function DayTiles({ days, value, onChange }: DayTilesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t('planning.day')} gap="none">
      {days.map((day) => (
        <FlatPressable
          key={day}
          role="radio"
          aria-checked={day === value}
          aria-label={formatDay(day, 'withWeekday')}
          onPress={() => onChange(day)}
          style={styles.target}
        >
          <Surface
            name={day === value ? 'yellow' : 'card'}
            style={selectStyles(styles, 'tile', { selected: day === value })}
          >
            <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit>
              {formatDay(day, 'shortWeekday')}
            </Text>
            <Figure align="center">{formatDay(day, 'dayOfMonth')}</Figure>
          </Surface>
        </FlatPressable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The gap is padding, so that seven touch targets fit a narrow phone.
  target: { flex: 1, paddingHorizontal: spacing.xxs / 2, borderRadius: radii.field },
  tile: {
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    borderWidth: borderWidths.strong,
    borderColor: colors.divider,
  },
  selected: { borderColor: colors.outline },
}));
