// The wording of each kind of insight.
import type { Books } from '@loafbook/core/books/books';
import { formatDay, getLocalDay } from '@loafbook/core/calendar';
import { MIN_SALES_DAYS, type Insight } from '@loafbook/core/insights/insightReport';
import { SHORTAGE_WINDOW_DAYS } from '@loafbook/core/insights/repeatedShortages';
import { formatMoney } from '@loafbook/core/money';
import { formatYield } from '@loafbook/core/production/yield';

import { i18next } from '@/i18n';
import { selectBakery } from '@/state/books';

import { formatHour } from '../dashboard/formatHour';
import { formatItemQuantity, getRowName, getUserName } from '../shared/names';

export function describeInsight(
  books: Books,
  insight: Insight
): { headline: string; evidence: string } {
  const { t } = i18next;
  const { currency, timeZone } = selectBakery(books);
  const amount = formatMoney(insight.amount, currency);
  switch (insight.kind) {
    case 'peakHour':
      return {
        headline: t('insights.peakHour.headline', {
          from: formatHour(insight.hour),
          to: formatHour((insight.hour + 1) % 24),
        }),
        evidence: t('insights.peakHour.evidence', {
          sales: insight.saleCount,
          total: insight.totalSaleCount,
        }),
      };
    case 'bestSeller':
      return {
        headline: t('insights.bestSeller.headline', {
          name: getRowName(books, 'item', insight.itemId),
        }),
        evidence: t('insights.bestSeller.evidence', { units: insight.units }),
      };
    case 'topPaymentMethod':
      return {
        headline: t(`insights.topPaymentMethod.headline.${insight.method}`),
        evidence: t('insights.topPaymentMethod.evidence', {
          paymentCount: insight.paymentCount,
          count: insight.totalPaymentCount,
        }),
      };
    case 'redRun':
      return {
        headline: t('insights.redRun.headline', {
          name: getRowName(books, 'recipe', insight.recipeId),
          percent: formatYield(insight),
        }),
        evidence: t('insights.redRun.evidence', {
          actual: insight.actual,
          expected: insight.expected,
          day: formatDay(getLocalDay(insight.packedAt, timeZone), 'withWeekday'),
        }),
      };
    case 'lowMargin': {
      const { cost, averagePrice, percent } = insight;
      const name = getRowName(books, 'item', insight.itemId);
      return {
        headline:
          cost > averagePrice
            ? t('insights.lowMargin.lossHeadline', { name })
            : t('insights.lowMargin.headline', { name, percent }),
        evidence: t('insights.lowMargin.evidence', {
          cost: formatMoney(cost, currency),
          price: formatMoney(averagePrice, currency),
          minimum: insight.minMarginPercent,
        }),
      };
    }
    case 'stockout': {
      const { itemId, qty, usedQty, daysLeft } = insight;
      const name = getRowName(books, 'item', itemId);
      return {
        headline:
          qty > 0
            ? t('insights.stockout.headline', { name, count: daysLeft })
            : t('insights.stockout.emptyHeadline', { name }),
        evidence: t('insights.stockout.evidence', {
          left: formatItemQuantity(books, itemId, qty),
          used: formatItemQuantity(books, itemId, usedQty),
        }),
      };
    }
    case 'ageingDebt':
      return {
        headline: t('insights.ageingDebt.headline', {
          name: getRowName(books, 'customer', insight.customerId),
          amount,
        }),
        evidence: t(
          `insights.ageingDebt.${insight.balance === insight.amount ? 'evidenceWholeBalance' : 'evidence'}`,
          {
            day: formatDay(insight.oldestDay, 'withYear'),
            balance: formatMoney(insight.balance, currency),
          }
        ),
      };
    case 'lapsedCustomer':
      return {
        headline: t('insights.lapsedCustomer.headline', {
          name: getRowName(books, 'customer', insight.customerId),
          days: insight.absentDayCount,
        }),
        evidence: t('insights.lapsedCustomer.evidence', {
          purchases: insight.purchaseCount,
          days: insight.activeDayCount,
        }),
      };
    case 'repeatedShortage':
      return {
        headline: t('insights.repeatedShortage.headline', {
          name: getUserName(books, insight.userId),
          days: insight.dayCount,
        }),
        evidence: t('insights.repeatedShortage.evidence', { days: SHORTAGE_WINDOW_DAYS }),
      };
  }
}

export function describeEmptyReport(salesDayCount: number): { title: string; message: string } {
  const { t } = i18next;
  if (salesDayCount >= MIN_SALES_DAYS) return t('insights.noRecentSales', { returnObjects: true });
  return {
    title: t('insights.notEnoughData.title'),
    message: t('insights.notEnoughData.message', { count: salesDayCount, minimum: MIN_SALES_DAYS }),
  };
}
