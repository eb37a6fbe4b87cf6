// Words every refusal and API failure for people.
import type { Books } from '@loafbook/core/books/books';
import { formatMoney, toMoney, type Currency } from '@loafbook/core/money';
import { formatQuantity } from '@loafbook/core/quantity';
import type { RefusalDetails } from '@loafbook/core/records/refusal';

import { i18next } from '@/i18n';
import type { SubmitFailure } from '@/sync/submission';
import type { FailureCode } from '@/sync/syncEngine';

const { t } = i18next;

function getItemName(books: Books, itemId: string): string {
  return books.getRow('item', itemId)?.name ?? t('refusals.unnamedItem');
}

function getOutletName(books: Books, outletId: string): string {
  return books.getRow('outlet', outletId)?.name ?? t('refusals.unnamedOutlet');
}

function describeShortStock(books: Books, details: RefusalDetails['insufficient_stock']): string {
  const recipeUnit = books.getRow('item', details.itemId)?.recipeUnit ?? 'piece';
  return t(`refusals.insufficient_stock.${details.available > 0 ? 'short' : 'empty'}`, {
    item: getItemName(books, details.itemId),
    outlet: getOutletName(books, details.outletId),
    required: formatQuantity(details.required, recipeUnit),
    available: formatQuantity(details.available, recipeUnit),
  });
}

/** Words a failed request, or a failure of this device's storage. */
export function getFailureMessage(code: FailureCode): string {
  if (code === 'forbidden' || code === 'not_found') return t(`refusals.${code}.other`);
  return t(`refusals.${code}`);
}

/** Words the reason that this device or the server refused a record. */
export function getRefusalMessage(reason: SubmitFailure, books: Books, currency: Currency): string {
  const formatDifference = (first: number, second: number): string =>
    formatMoney(toMoney(Math.abs(first - second)), currency);

  switch (reason.code) {
    case 'forbidden':
      return t(`refusals.forbidden.${reason.permission}`, t('refusals.forbidden.other'));
    case 'not_found':
      return t(`refusals.not_found.${reason.kind}`, t('refusals.not_found.other'));
    case 'wrong_outlet':
    case 'invalid_destination':
    case 'van_on_trip':
    case 'van_count_outdated':
    case 'trip_required':
      return t(`refusals.${reason.code}`, { outlet: getOutletName(books, reason.outletId) });
    case 'insufficient_stock':
      return describeShortStock(books, reason);
    case 'item_archived':
    case 'already_counted':
    case 'recipe_unit_locked':
    case 'category_locked':
    case 'not_a_product':
    case 'not_whole_units':
    case 'not_a_material':
      return t(`refusals.${reason.code}`, { item: getItemName(books, reason.itemId) });
    case 'batch_too_small':
      return t('refusals.batch_too_small', {
        item: getItemName(books, reason.itemId),
        batches: reason.batches,
      });
    case 'count_too_old':
      return t('refusals.count_too_old', { maxDays: reason.maxDays });
    case 'wrong_stage':
      return t(`refusals.wrong_stage.${reason.stage}`);
    case 'price_mismatch': {
      const item = getItemName(books, reason.itemId);
      if (reason.listedPrice === null) return t('refusals.price_mismatch.unpriced', { item });
      return t('refusals.price_mismatch.changed', {
        item,
        listedPrice: formatMoney(reason.listedPrice, currency),
        unitPrice: formatMoney(reason.unitPrice, currency),
      });
    }
    case 'payments_mismatch':
      return t(`refusals.payments_mismatch.${reason.paid > reason.total ? 'over' : 'short'}`, {
        difference: formatDifference(reason.paid, reason.total),
      });
    case 'tender_too_low':
      return t('refusals.tender_too_low', {
        difference: formatDifference(reason.cashDue, reason.cashTendered),
        cashDue: formatMoney(reason.cashDue, currency),
      });
    case 'over_credit_limit':
      return t('refusals.over_credit_limit', {
        excess: formatMoney(reason.excess, currency),
        creditLeft: formatMoney(reason.creditLeft, currency),
      });
    case 'exceeds_balance':
      return t('refusals.exceeds_balance', {
        excess: formatMoney(reason.excess, currency),
        balance: formatMoney(reason.balance, currency),
      });
    case 'discount_exceeds_total':
      return t('refusals.discount_exceeds_total', {
        subtotal: formatMoney(reason.subtotal, currency),
      });
    case 'discount_over_limit':
      return t('refusals.discount_over_limit', {
        discount: formatMoney(reason.discount, currency),
        maxPercent: reason.maxPercent,
      });
    case 'over_return':
      return t(`refusals.over_return.${reason.returnableUnits > 0 ? 'some' : 'none'}`, {
        item: getItemName(books, reason.itemId),
        units: reason.returnableUnits,
      });
    case 'return_needs_manager':
      return t('refusals.return_needs_manager', { refund: formatMoney(reason.refund, currency) });
    case 'order_not_due':
      return t(`refusals.order_not_due.${reason.status}`);
    case 'deposit_mismatch':
      return t('refusals.deposit_mismatch', { amount: formatMoney(reason.depositHeld, currency) });
    case 'deposit_exceeds_total':
      return t('refusals.deposit_exceeds_total', {
        amount: formatMoney(reason.amountDue, currency),
      });
    default: {
      // The key's type requires wording for every known code. A newer server may send another.
      const key = `refusals.${reason.code}` as const;
      const isKnown: boolean = i18next.exists(key);
      return isKnown ? t(key) : t('refusals.unknown');
    }
  }
}
