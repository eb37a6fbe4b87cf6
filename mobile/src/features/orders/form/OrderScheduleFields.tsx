// When an order is due: once, or on chosen weekdays from a first day.
import { WEEKDAYS } from '@loafbook/core/orders/schedule';
import { useMemo, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DayPicker } from '@/features/shared/dates/DayPicker';
import { useDateFormat } from '@/features/shared/useDateFormat';
import { useToday } from '@/state/books';
import { Chip, Field, FormSelectField, Row, Segments } from '@/ui';

import { formatDueTime, formatWeekday } from '../describeOrder';
import { ORDER_KINDS, type OrderForm } from './orderForm';

const FIRST_LISTED_HOUR = 5;
const HALF_HOURS = Array.from({ length: 24 }, (_, index) =>
  String((FIRST_LISTED_HOUR + index) % 24).padStart(2, '0')
).flatMap((hour) => [`${hour}:00`, `${hour}:30`]);

export function OrderScheduleFields({ form }: { form: OrderForm }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { formatRelativeDay } = useDateFormat();
  const { control } = form;
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: dueDay } = useController({ control, name: 'dueDay' });
  const { field: weekdays, fieldState } = useController({ control, name: 'weekdays' });
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const dayLabel = t(`orders.form.${kind.value}.day`);
  const timeOptions = useMemo(
    () => [
      { value: '', label: t('orders.form.anyTime') },
      ...HALF_HOURS.map((value) => ({ value, label: formatDueTime(value) })),
    ],
    [t]
  );

  function toggleWeekday(weekday: number): void {
    const otherWeekdays = weekdays.value.filter((other) => other !== weekday);
    weekdays.onChange(
      weekdays.value.includes(weekday) ? otherWeekdays : [...otherWeekdays, weekday]
    );
  }

  return (
    <>
      <Field label={t('orders.form.kind')}>
        <Segments
          label={t('orders.form.kind')}
          options={ORDER_KINDS.map((value) => ({ value, label: t(`orders.form.${value}.label`) }))}
          value={kind.value}
          onChange={kind.onChange}
        />
      </Field>
      {kind.value === 'standing' && (
        <Field label={t('orders.form.weekdays')} error={fieldState.error?.message}>
          <Row wrap gap="xs">
            {WEEKDAYS.map((weekday) => (
              <Chip
                key={weekday}
                role="checkbox"
                label={formatWeekday(weekday)}
                isSelected={weekdays.value.includes(weekday)}
                onPress={() => toggleWeekday(weekday)}
              />
            ))}
          </Row>
        </Field>
      )}
      <Field label={dayLabel}>
        <Row>
          <Chip
            icon="calendar"
            label={formatRelativeDay(dueDay.value)}
            onPress={() => setIsCalendarOpen(true)}
          />
        </Row>
      </Field>
      <FormSelectField
        form={form}
        name="dueTime"
        icon="clock"
        label={t('orders.form.time')}
        options={timeOptions}
      />
      {isCalendarOpen && (
        <DayPicker
          title={dayLabel}
          value={dueDay.value}
          minDay={today}
          onChange={dueDay.onChange}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
