// A month of days to choose from. In a browser the grid's code is downloaded on first use.
import { formatDay } from '@loafbook/core/calendar';
import { getMonthStart } from '@loafbook/core/dayRanges';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../buttons/IconButton';
import { Notice } from '../feedback/Notice';
import { Spinner } from '../feedback/Spinner';
import { CALENDAR_PROPS } from '../keyboard/findArrowTarget';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Text } from '../text/Text';
import { createThemedStyles } from '../theme/styles';
import type { CalendarProps } from './calendarProps';

const MONTH_STEPS = {
  previousYear: { icon: 'chevrons-left', monthOffset: -12 },
  previousMonth: { icon: 'chevron-left', monthOffset: -1 },
  nextMonth: { icon: 'chevron-right', monthOffset: 1 },
  nextYear: { icon: 'chevrons-right', monthOffset: 12 },
} as const;

type GridModule = typeof import('./MonthGrid');

/** Resolves to null if the download fails. Call it ahead of use, in case the network goes. */
export function loadCalendar(): Promise<GridModule | null> {
  return import('./MonthGrid').catch(() => null);
}

export function Calendar(calendarProps: CalendarProps): ReactElement {
  const { selection, today, minDay, maxDay } = calendarProps;
  const { t } = useTranslation();
  const styles = useStyles();
  const [month, setMonth] = useState(() => getMonthStart(selection?.to ?? today));
  const [gridModule, setGridModule] = useState<GridModule | null>();
  useEffect(() => {
    void loadCalendar().then(setGridModule);
  }, []);

  function renderStepButton(step: keyof typeof MONTH_STEPS): ReactElement {
    const { icon, monthOffset } = MONTH_STEPS[step];
    let targetMonth = getMonthStart(month, monthOffset);
    if (minDay && targetMonth < minDay) targetMonth = getMonthStart(minDay);
    if (maxDay && targetMonth > maxDay) targetMonth = getMonthStart(maxDay);
    return (
      <IconButton
        shape="circle"
        icon={icon}
        label={t(`dates.calendar.${step}`)}
        isSingleTap={false}
        isDisabled={targetMonth === month}
        onPress={() => setMonth(targetMonth)}
      />
    );
  }

  if (gridModule === null) return <Notice status="warning" message={t('dates.calendar.failed')} />;
  return (
    <Column gap="sm">
      <Row gap="xxs">
        {renderStepButton('previousYear')}
        {renderStepButton('previousMonth')}
        <Column flex={1}>
          <Text variant="cardTitle" align="center" aria-live="polite">
            {formatDay(month, 'month')}
          </Text>
        </Column>
        {renderStepButton('nextMonth')}
        {renderStepButton('nextYear')}
      </Row>
      <Column {...CALENDAR_PROPS} style={styles.grid}>
        {gridModule ? <gridModule.MonthGrid {...calendarProps} month={month} /> : <Spinner />}
      </Column>
    </Column>
  );
}

// Room for the headings and six weeks keeps the buttons still from month to month.
const useStyles = createThemedStyles(({ sizes }) => ({ grid: { minHeight: 7 * sizes.target } }));
