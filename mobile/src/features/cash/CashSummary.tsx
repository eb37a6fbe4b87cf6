// A shift's cash, line by line, and its other payment methods.
import type { Shift } from '@loafbook/core/cash/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatMoney } from '@/state/books';
import { ListCard, ListRow } from '@/ui';

import { listSummaryLines } from './summaryLines';

export function CashSummary({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  return (
    <ListCard aria-label={t('cash.tally.label')}>
      {listSummaryLines(shift).map(([name, amount]) => (
        <ListRow
          key={name}
          title={t(`cash.tally.${name}`)}
          titleVariant={name === 'expected' ? 'rowTitle' : 'body'}
          value={formatMoney(amount)}
        />
      ))}
    </ListCard>
  );
}
