// Words what an override allows. A new overridable refusal needs a case here.
import { requireRow, type Books } from '@loafbook/core/books/books';
import { formatMoney } from '@loafbook/core/money';
import { formatQuantity, toQuantity } from '@loafbook/core/quantity';
import type { OverridableReason } from '@loafbook/core/records/override';

import { i18next } from '@/i18n';
import { selectBakery } from '@/state/books';

import { getRowName } from '../shared/names';
import { getRunName } from '../sync/recordDetails/production';

const { t } = i18next;

interface RefusalSummary {
  title: string;
  figure: string;
  detail: string;
}

function summarizeRefusal(books: Books, reason: OverridableReason): RefusalSummary {
  const { currency } = selectBakery(books);
  switch (reason.code) {
    case 'insufficient_stock': {
      const { name, recipeUnit } = requireRow(books, 'item', reason.itemId);
      return {
        title: t('override.insufficient_stock.title', { name }),
        figure: formatQuantity(toQuantity(reason.required - reason.available), recipeUnit),
        detail: t('override.insufficient_stock.detail', {
          required: formatQuantity(reason.required, recipeUnit),
          available: formatQuantity(reason.available, recipeUnit),
        }),
      };
    }
    case 'cancel_needs_manager':
      return {
        title: t('override.cancel_needs_manager.title', { name: getRunName(books, reason.runId) }),
        figure: t(`production.stages.${reason.stage}.name`),
        detail: t('override.cancel_needs_manager.detail'),
      };
    case 'over_credit_limit':
      return {
        title: t('override.over_credit_limit.title', {
          name: getRowName(books, 'customer', reason.customerId),
        }),
        figure: formatMoney(reason.excess, currency),
        detail: t('override.over_credit_limit.detail', {
          creditLeft: formatMoney(reason.creditLeft, currency),
        }),
      };
    case 'discount_over_limit':
      return {
        title: t('override.discount_over_limit.title'),
        figure: formatMoney(reason.discount, currency),
        detail:
          reason.maxPercent === 0
            ? t('override.discount_over_limit.noAllowance')
            : t('override.discount_over_limit.detail', { maxPercent: reason.maxPercent }),
      };
    case 'return_needs_manager':
      return {
        title: t('override.return_needs_manager.title'),
        figure: formatMoney(reason.refund, currency),
        detail: t('override.return_needs_manager.detail'),
      };
    case 'price_mismatch': {
      const { name } = requireRow(books, 'item', reason.itemId);
      return {
        title: t('override.price_mismatch.title', { name }),
        figure: formatMoney(reason.unitPrice, currency),
        detail:
          reason.listedPrice === null
            ? t('override.price_mismatch.unpriced')
            : t('override.price_mismatch.detail', {
                price: formatMoney(reason.listedPrice, currency),
              }),
      };
    }
  }
}

export function describeRefusals(books: Books, refusals: OverridableReason[]): RefusalSummary[] {
  return refusals.map((reason) => summarizeRefusal(books, reason));
}
