// One day of the month grid. The library's own day is smaller than a touch target.
import { formatDay, isDayInRange, type Day } from '@loafbook/core/calendar';
import type { ReactElement } from 'react';

import { borderWidths, radii } from '@/theme';

import { FlatPressable } from '../buttons/FlatPressable';
import { Surface } from '../layout/Surface';
import { Text } from '../text/Text';
import { createThemedStyles, selectStyles } from '../theme/styles';
import type { CalendarProps } from './calendarProps';

export function CalendarDay({
  day,
  today,
  selection,
  minDay,
  maxDay,
  onDayPress,
}: CalendarProps & { day: Day }): ReactElement {
  const styles = useStyles();
  const isSelected = selection !== null && isDayInRange(day, selection);
  const isEndpoint = day === selection?.from || day === selection?.to;
  const selectedSurface = isEndpoint ? 'yellow' : 'yellowTint';
  return (
    <FlatPressable
      role="checkbox"
      aria-label={formatDay(day, 'withYear')}
      aria-checked={isSelected}
      isDisabled={day < (minDay ?? day) || day > (maxDay ?? day)}
      onPress={() => onDayPress(day)}
      style={styles.cell}
    >
      <Surface
        name={isSelected ? selectedSurface : 'page'}
        style={selectStyles(styles, 'day', {
          today: day === today,
          selected: isSelected,
          endpoint: isEndpoint,
        })}
      >
        <Text variant="figureSmall" maxFontSizeMultiplier={1.4}>
          {formatDay(day, 'dayOfMonth')}
        </Text>
      </Surface>
    </FlatPressable>
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  cell: { alignSelf: 'stretch', borderRadius: radii.field },
  day: {
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: borderWidths.strong,
    borderColor: colors.page,
  },
  today: { borderColor: colors.fieldEdge },
  selected: { borderColor: colors.yellow },
  endpoint: { borderColor: colors.outline },
}));
