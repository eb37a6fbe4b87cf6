// What to buy for the next days of the plan, by supplier.
import type { Books } from '@loafbook/core/books/books';
import { addDays } from '@loafbook/core/calendar';
import { PLAN_DAY_COUNT, type DayPlan } from '@loafbook/core/planning/bakePlan';
import { buildShoppingList, type ShoppingList } from '@loafbook/core/planning/shoppingList';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportButton } from '@/features/shared/export/ExportButton';
import { shareMessage } from '@/features/shared/shareMessage';
import { useDateFormat } from '@/features/shared/useDateFormat';
import { useBooks, useFormatMoney, useToday } from '@/state/books';
import { Button, EmptyState, LeadCard, Notice, Segments, Sheet, VirtualList } from '@/ui';

import { describeSupplierGroup } from './describeShoppingList';
import { HistoryNotice } from './HistoryNotice';
import { buildShoppingCsv } from './planCsv';
import { ShoppingRow } from './ShoppingRow';
import { useWeekPlan } from './useWeekPlan';

const DEFAULT_DAY_COUNT = 3;
const DAY_COUNTS = [2, DEFAULT_DAY_COUNT, 5, PLAN_DAY_COUNT];

function selectShoppingList(books: Books, dayPlans: DayPlan[], dayCount: number): ShoppingList {
  return buildShoppingList(books, dayPlans.slice(0, dayCount));
}

export function ShoppingListSheet(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const formatMoney = useFormatMoney();
  const { formatDayRange } = useDateFormat();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const { dayPlans, historyStatus } = useWeekPlan();
  const { groups, totalCost, unpricedCount } = useBooks(selectShoppingList, dayPlans, dayCount);
  const period = formatDayRange({ from: today, to: addDays(today, dayCount - 1) });
  const hasLines = groups.length > 0;
  const lacksForecast = dayPlans
    .slice(0, dayCount)
    .some(({ basis }) => basis === 'insufficientHistory');
  const costBasis =
    unpricedCount > 0
      ? t('planning.shopping.unpriced', { count: unpricedCount })
      : t('planning.shopping.lastPrices');

  function shareList(): Promise<void> {
    const paragraphs = [
      t('planning.shopping.heading', { period }),
      ...groups.map(describeSupplierGroup),
      t('planning.shopping.total', { cost: formatMoney(totalCost), costBasis }),
    ];
    return shareMessage(paragraphs.join('\n\n'), {
      copied: t('planning.shopping.copied'),
      failed: t('planning.shopping.shareFailed'),
    });
  }

  return (
    <Sheet
      title={t('planning.shopping.title')}
      overline={period}
      isScrollable={false}
      footer={
        hasLines && (
          <Button icon="share-2" label={t('planning.shopping.share')} onPress={shareList} />
        )
      }
    >
      <VirtualList
        items={groups.flatMap((group) => [group, ...group.lines])}
        getKey={(row) => ('item' in row ? row.item.id : `supplier:${row.supplier ?? ''}`)}
        renderRow={(row) => <ShoppingRow row={row} />}
        header={
          <>
            <Segments
              label={t('planning.shopping.period')}
              options={DAY_COUNTS.map((count) => ({
                value: count,
                label: t('planning.shopping.days', { dayCount: count }),
              }))}
              value={dayCount}
              onChange={setDayCount}
            />
            <HistoryNotice status={historyStatus} />
            {historyStatus === 'complete' && lacksForecast && (
              <Notice message={t('planning.shopping.ordersOnly')} />
            )}
            {hasLines && (
              <LeadCard
                color="yellow"
                overline={t('planning.shopping.likelyCost')}
                figure={formatMoney(totalCost)}
                caption={costBasis}
              />
            )}
          </>
        }
        footer={
          hasLines && <ExportButton variant="secondary" buildCsv={() => buildShoppingCsv(groups)} />
        }
        empty={
          <EmptyState
            title={t('planning.shopping.emptyTitle')}
            message={t('planning.shopping.emptyMessage', { dayCount })}
          />
        }
      />
    </Sheet>
  );
}
