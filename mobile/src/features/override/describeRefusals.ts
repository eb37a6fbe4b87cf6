// Words what an override allows. A new overridable refusal needs a case here.
import { requireRow, type Books } from '@loafbook/core/books/books';
import { formatMoney } from '@loafbook/core/money';
import { formatQuantity, toQuantity } from '@loafbook/core/quantity';
import type { OverridableReason } from '@loafbook/core/records/override';

import { i18next } from '@/i18n';
import { selectBakery } from '@/state/books';

import { getRunName } from '../sync/recordDetails/production';

const { t } = i18next;

interface RefusalSummary {
  title: string;
  figure: string;
  detail: string;
}

function summarizeRefusal(books: Books, reason: OverridableReason): RefusalSummary {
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
    case 'price_mismatch': {
      const { name } = requireRow(books, 'item', reason.itemId);
      const { currency } = selectBakery(books);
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
