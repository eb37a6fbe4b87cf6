// The day on which an expense was paid: today or any earlier day.
import type { Day } from '@loafbook/core/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/state/books';
import { Chip, Field, Row } from '@/ui';

import { DayPicker } from '../shared/dates/DayPicker';
import { useDateFormat } from '../shared/useDateFormat';

interface ExpenseDateFieldProps {
  value: Day;
  onChange: (day: Day) => void;
}

export function ExpenseDateField({ value, onChange }: ExpenseDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { formatRelativeDay } = useDateFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label={t('finance.form.day')}>
      <Row>
        <Chip
          role="button"
          icon="calendar"
          label={formatRelativeDay(value)}
          onPress={() => setIsOpen(true)}
        />
      </Row>
      {isOpen && (
        <DayPicker
          title={t('finance.form.day')}
          value={value}
          maxDay={today}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
