// The column headings of the month grid, from Monday.
import { formatDay, listDays } from '@loafbook/core/calendar';
import type { ReactElement } from 'react';

import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Text } from '../text/Text';

const MONDAY_TO_SUNDAY = listDays({ from: '2024-01-01', to: '2024-01-07' });

export function WeekdayRow(): ReactElement {
  return (
    <Row gap="none">
      {MONDAY_TO_SUNDAY.map((day) => (
        <Column key={day} flex={1}>
          <Text variant="captionBold" color="secondary" align="center" numberOfLines={1}>
            {formatDay(day, 'shortWeekday')}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
