// Words why a record is in Review, for the Manager who reads it.
import type { Books } from '@loafbook/core/books/books';
import { formatMoney, type Money } from '@loafbook/core/money';
import { toQuantity } from '@loafbook/core/quantity';
import type { ReviewEntry } from '@loafbook/core/review/entries';
import type { FlagReason, Rejection } from '@loafbook/core/review/tables';

import { i18next } from '@/i18n';
import { selectBakery } from '@/state/books';
import { getRefusalMessage } from '@/state/failureMessages';

import { formatItemQuantity, getRowName, getUserName } from '../shared/names';
import { getRecordTitle } from '../sync/describeRecord';
import { describeUnits } from '../sync/recordDetails/lines';

const { t } = i18next;

type FlagReasons = { [Reason in FlagReason as Reason['code']]: Reason };
type FlagCode = keyof FlagReasons;

function formatAmount(books: Books, amount: Money): string {
  return formatMoney(amount, selectBakery(books).currency);
}

function describeShortStock(
  { code, itemId, outletId, qty }: FlagReasons['shortfall' | 'oversold'],
  books: Books
): string {
  return t(`review.flags.${code}`, {
    item: getRowName(books, 'item', itemId),
    outlet: getRowName(books, 'outlet', outletId),
    quantity: formatItemQuantity(books, itemId, qty),
  });
}

function describeRefund(
  { code, customerId, amount }: FlagReasons['refund_due' | 'deposit_refunded'],
  books: Books
): string {
  return t(`review.flags.${code}`, {
    name: getRowName(books, 'customer', customerId),
    amount: formatAmount(books, amount),
  });
}

const FLAG_WORDING: { [Code in FlagCode]: (reason: FlagReasons[Code], books: Books) => string } = {
  override: ({ reason, approvedBy }, books) =>
    t('review.flags.override', { name: getUserName(books, approvedBy), reason }),
  former_access: ({ role, outletId }, books) =>
    t('review.flags.former_access', {
      role: t(`account.roles.${role}`),
      outlet: outletId ? getRowName(books, 'outlet', outletId) : t('review.flags.anyOutlet'),
    }),
  shortfall: describeShortStock,
  oversold: describeShortStock,
  reversal: ({ movementType, itemId, qty }, books) =>
    t('review.flags.reversal', {
      entry: getRecordTitle(`stock.${movementType}`),
      item: getRowName(books, 'item', itemId),
      quantity: formatItemQuantity(books, itemId, toQuantity(Math.abs(qty))),
    }),
  receipt_corrected: ({ itemId, previousQty, qty, previousValue, value }, books) =>
    t('review.flags.receipt_corrected', {
      item: getRowName(books, 'item', itemId),
      quantity: formatItemQuantity(books, itemId, qty),
      previousQuantity: formatItemQuantity(books, itemId, previousQty),
      previousValue: formatAmount(books, previousValue),
      value: formatAmount(books, value),
    }),
  unlisted_price: ({ itemId, unitPrice }, books) =>
    t('review.flags.unlisted_price', {
      item: getRowName(books, 'item', itemId),
      price: formatAmount(books, unitPrice),
    }),
  run_cancelled: ({ stage, reason }) =>
    t(`review.flags.run_cancelled.${stage === 'mixing' ? 'returned' : 'wasted'}`, { reason }),
  conflicting_cancel: ({ reason }) => t('review.flags.conflicting_cancel', { reason }),
  conflicting_pack: ({ outputs }, books) =>
    t('review.flags.conflicting_pack', { counts: describeUnits(books, outputs) }),
  over_credit_limit: ({ customerId, excess }, books) =>
    t('review.flags.over_credit_limit', {
      name: getRowName(books, 'customer', customerId),
      excess: formatAmount(books, excess),
    }),
  refund_due: describeRefund,
  discount_over_limit: ({ discount, maxPercent }, books) =>
    t('review.flags.discount_over_limit', { discount: formatAmount(books, discount), maxPercent }),
  over_return: ({ itemId, excessUnits: units }, books) =>
    t('review.flags.over_return', { excess: describeUnits(books, [{ itemId, units }]) }),
  over_refund: ({ customerId, excess }, books) =>
    t('review.flags.over_refund', {
      name: getRowName(books, 'customer', customerId),
      excess: formatAmount(books, excess),
    }),
  cash_count_corrected: ({ previousCash }, books) =>
    t('review.flags.cash_count_corrected', { amount: formatAmount(books, previousCash) }),
  tally_corrected: ({ field, previousAmount, amount }, books) =>
    t('review.flags.tally_corrected', {
      figure: t(`cash.correct.fields.${field}`),
      previousAmount: formatAmount(books, previousAmount),
      amount: formatAmount(books, amount),
    }),
  dispatch_corrected: ({ itemId, previousQty, qty }, books) =>
    t('review.flags.dispatch_corrected', {
      item: getRowName(books, 'item', itemId),
      previousQuantity: formatItemQuantity(books, itemId, previousQty),
      quantity: formatItemQuantity(books, itemId, qty),
    }),
  dispatch_difference: ({ itemId, sentQty, acceptedQty }, books) =>
    t('review.flags.dispatch_difference', {
      item: getRowName(books, 'item', itemId),
      sent: formatItemQuantity(books, itemId, sentQty),
      accepted: formatItemQuantity(books, itemId, acceptedQty),
    }),
  conflicting_count: ({ itemId, qty }, books) =>
    t('review.flags.conflicting_count', {
      item: getRowName(books, 'item', itemId),
      quantity: formatItemQuantity(books, itemId, qty),
    }),
  load_not_counted: () => t('review.flags.load_not_counted'),
  cancelled_load_accepted: () => t('review.flags.cancelled_load_accepted'),
  leftovers_corrected: ({ itemId, previousUnits, previousDamagedUnits }, books) =>
    t('review.flags.leftovers_corrected', {
      item: getRowName(books, 'item', itemId),
      previousUnits,
      previousDamagedUnits,
    }),
  van_surplus: (surplus, books) =>
    t('review.flags.van_surplus', { surplus: describeUnits(books, [surplus]) }),
  conflicting_trip_close: () => t('review.flags.conflicting_trip_close'),
  order_conflict: ({ customerId, status }, books) =>
    t(`review.flags.order_conflict.${status}`, { name: getRowName(books, 'customer', customerId) }),
  deposit_conflict: ({ customerId, depositHeld, addedDebt }, books) =>
    t(`review.flags.deposit_conflict.${addedDebt > 0 ? 'owed' : 'changed'}`, {
      name: getRowName(books, 'customer', customerId),
      depositHeld: formatAmount(books, depositHeld),
      addedDebt: formatAmount(books, addedDebt),
    }),
  deposit_refunded: describeRefund,
  repayment_voided: ({ customerId, amount, reason }, books) =>
    t('review.flags.repayment_voided', {
      name: getRowName(books, 'customer', customerId),
      amount: formatAmount(books, amount),
      reason,
    }),
  payment_method_changed: ({ amount, previousMethod, method, reason }, books) =>
    t('review.flags.payment_method_changed', {
      amount: formatAmount(books, amount),
      previousMethod: t(`sales.methods.${previousMethod}`),
      method: t(`sales.methods.${method}`),
      reason,
    }),
  after_close: () => t('review.flags.after_close'),
  cash_handed_over: ({ amount, takenBy }, books) =>
    t('review.flags.cash_handed_over', { amount: formatAmount(books, amount), takenBy }),
  cash_outside_trip: ({ amount }, books) =>
    t('review.flags.cash_outside_trip', { amount: formatAmount(books, amount) }),
  conflicting_cash_count: ({ countedCash }, books) =>
    t('review.flags.conflicting_cash_count', { amount: formatAmount(books, countedCash) }),
};

function describeFlag<Code extends FlagCode>(
  books: Books,
  code: Code,
  reason: FlagReasons[Code]
): string {
  // A newer server may send a code that this version lacks.
  return code in FLAG_WORDING ? FLAG_WORDING[code](reason, books) : t('review.flags.unknown');
}

/** The usual wording of a refusal about access speaks to the record's author. */
function describeRejection(books: Books, { reason, userId }: Rejection): string {
  const name = getUserName(books, userId);
  switch (reason.code) {
    case 'member_deactivated':
      return t('review.refusals.member_deactivated', { name });
    case 'forbidden':
      return t('review.refusals.forbidden', { name, role: t(`account.roles.${reason.role}`) });
    case 'wrong_outlet':
      return t('review.refusals.wrong_outlet', {
        name,
        outlet: getRowName(books, 'outlet', reason.outletId),
      });
    default:
      return t('review.refusals.other', {
        name,
        message: getRefusalMessage(reason, books, selectBakery(books).currency),
      });
  }
}

export function describeReasons(books: Books, { rejection, flags }: ReviewEntry): string[] {
  const flagReasons = flags.map(({ reason }) => describeFlag(books, reason.code, reason));
  return rejection ? [describeRejection(books, rejection), ...flagReasons] : flagReasons;
}
