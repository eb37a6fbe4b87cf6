// The total of the listed stock, and the buttons for the store's jobs.
import { sumMoney } from '@loafbook/core/money';
import { formatQuantity, sumQuantity } from '@loafbook/core/quantity';
import type { StockSummary } from '@loafbook/core/stock/summaries';
import { canSeeCost, type ItemCategory } from '@loafbook/core/stock/tables';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatMoney, useMember } from '@/state/books';
import { Button, LeadCard, Row } from '@/ui';

export type StockView = ItemCategory | 'low';

interface StockLeadCardProps {
  view: StockView;
  summaries: StockSummary[];
}

export function StockLeadCard({ view, summaries }: StockLeadCardProps): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  const formatMoney = useFormatMoney();

  function getCardProps(): ComponentProps<typeof LeadCard> {
    if (view === 'low') {
      const figure = t('stock.itemCount', { count: summaries.length });
      return { color: 'yellow', overline: t('stock.list.runningLow'), figure };
    }
    if (!canSeeCost(member, view === 'finished')) {
      const totalQty = sumQuantity(summaries, ({ qty }) => qty);
      return {
        overline: t('stock.list.productsOnHand'),
        figure: formatQuantity(totalQty, 'piece'),
      };
    }
    const unpricedCount = summaries.filter(({ item, qty }) => !item.unitCost && qty !== 0).length;
    return {
      overline: t(`stock.list.worth.${view}`),
      figure: formatMoney(sumMoney(summaries, ({ value }) => value)),
      caption: unpricedCount > 0 ? t('stock.list.unpriced', { count: unpricedCount }) : undefined,
    };
  }

  return (
    <LeadCard color="teal" {...getCardProps()}>
      <Row gap="xs" wrap>
        <Button
          canGrow
          variant="dark"
          size="small"
          label={t('stock.list.receive')}
          onPress={() => router.push('/stock/receive')}
        />
        <Button
          canGrow
          variant="secondary"
          size="small"
          label={t('stock.menu.title')}
          onPress={() => router.push('/stock/menu')}
        />
      </Row>
    </LeadCard>
  );
}
