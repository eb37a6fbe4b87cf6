// Chooses the period of a customer's statement and exports it.
import { addDays } from '@loafbook/core/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/state/books';
import { Field, Row, Sheet, Text } from '@/ui';

import { DayRangeChip } from '../shared/dates/DayRangeChip';
import { ExportButton } from '../shared/export/ExportButton';
import { buildStatementCsv } from './buildStatementCsv';
import type { CustomerProps } from './createCustomerRoute';
import { useStatementPdf } from './useStatementPdf';

const DEFAULT_DAY_COUNT = 30;

export function StatementSheet({ customer }: CustomerProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [range, setRange] = useState({ from: addDays(today, 1 - DEFAULT_DAY_COUNT), to: today });
  const buildPdf = useStatementPdf(customer, range);
  return (
    <Sheet
      title={t('customers.statement.action')}
      overline={customer.name}
      footer={
        <ExportButton buildPdf={buildPdf} buildCsv={() => buildStatementCsv(customer, range)} />
      }
    >
      <Text color="secondary">{t('customers.statement.message')}</Text>
      <Field label={t('customers.statement.period')}>
        <Row>
          <DayRangeChip value={range} onChange={setRange} />
        </Row>
      </Field>
    </Sheet>
  );
}
