// The total that customers owe, split by the age of the debts.
import { sumDebtsByAge } from '@loafbook/core/customers/debtAges';
import type { Customer } from '@loafbook/core/customers/tables';
import { sumMoney } from '@loafbook/core/money';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatMoney, useToday } from '@/state/books';
import { Column, Figure, LeadCard, Row, Text } from '@/ui';

export function DebtSummaryCard({ customers }: { customers: Customer[] }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const today = useToday();
  const bandTotals = useMemo(() => sumDebtsByAge(customers, today), [customers, today]);
  const debtorCount = customers.filter(({ balance }) => balance > 0).length;
  return (
    <LeadCard
      overline={t('customers.list.total')}
      figure={formatMoney(sumMoney(bandTotals, ({ amount }) => amount))}
      caption={t('customers.list.debtorCount', { count: debtorCount })}
    >
      {debtorCount > 0 && (
        <Column gap="xxs">
          {bandTotals.map(({ band, amount }) => (
            <Row key={band} justify="space-between">
              <Text variant="bodyBold">{t(`customers.ages.${band}`)}</Text>
              <Figure>{formatMoney(amount)}</Figure>
            </Row>
          ))}
        </Column>
      )}
    </LeadCard>
  );
}
