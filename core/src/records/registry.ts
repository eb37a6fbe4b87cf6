// The registry of record types.
import type { z } from 'zod';

import { readAlerts } from '../alerts/readAlerts';
import { closeShift } from '../cash/closeShift';
import { confirmPayments } from '../cash/confirmPayments';
import { correctShift } from '../cash/correctShift';
import { handOverCash } from '../cash/handOverCash';
import { openShift } from '../cash/openShift';
import { reverseUnreceivedPayment } from '../cash/reverseUnreceivedPayment';
import { settleStaffDebt } from '../cash/settleStaffDebt';
import { payRefundDue } from '../customers/payRefundDue';
import { recordRepayment } from '../customers/recordRepayment';
import { saveCustomer } from '../customers/saveCustomer';
import { voidRepayment } from '../customers/voidRepayment';
import { writeOffDebt } from '../customers/writeOffDebt';
import { acceptDispatch } from '../distribution/acceptDispatch';
import { acceptTrip } from '../distribution/acceptTrip';
import { cancelDispatch } from '../distribution/cancelDispatch';
import { closeTrip } from '../distribution/closeTrip';
import { confirmTrip } from '../distribution/confirmTrip';
import { correctDispatch } from '../distribution/correctDispatch';
import { dispatchTrip } from '../distribution/dispatchTrip';
import { sendStock } from '../distribution/sendStock';
import { addExpense } from '../finance/addExpense';
import { voidExpense } from '../finance/voidExpense';
import { cancelOrder } from '../orders/cancelOrder';
import { placeOrder } from '../orders/placeOrder';
import { refundDeposit } from '../orders/refundDeposit';
import { pauseOrder, skipOrderDay } from '../orders/standingOrders';
import { takeDeposit } from '../orders/takeDeposit';
import { updateOrder } from '../orders/updateOrder';
import { importCustomers } from '../imports/importCustomers';
import { importItems } from '../imports/importItems';
import { setItemPhoto } from '../photos/setItemPhoto';
import { setPrices } from '../prices/setPrices';
import { advanceRun } from '../production/advanceRun';
import { bakeRun } from '../production/bakeRun';
import { cancelRun } from '../production/cancelRun';
import { correctRun } from '../production/correctRun';
import { packRun } from '../production/packRun';
import { startRun } from '../production/startRun';
import { saveRecipe } from '../recipes/saveRecipe';
import { setRecipeActive } from '../recipes/setRecipeActive';
import { acceptRejection } from '../review/acceptRejection';
import { dismissRejection } from '../review/dismissRejection';
import { settleFlags } from '../review/settleFlags';
import { changePaymentMethod } from '../sales/changePaymentMethod';
import { makeSale } from '../sales/makeSale';
import { returnSale } from '../sales/returnSale';
import { adjustStock } from '../stock/adjustStock';
import { correctReceipt } from '../stock/correctReceipt';
import { countStock } from '../stock/countStock';
import { decideAdjustments } from '../stock/decideAdjustments';
import { issueStock } from '../stock/issueStock';
import { receiveStock } from '../stock/receiveStock';
import { removeItem } from '../stock/removeItem';
import { restoreItem } from '../stock/restoreItem';
import { saveItem } from '../stock/saveItem';
import { undoMovements } from '../stock/undoMovements';
import { wasteStock } from '../stock/wasteStock';
import { renameMember } from '../team/renameMember';
import { saveOutlet } from '../team/saveOutlet';
import { updateBakery } from '../team/updateBakery';
import { updateMember } from '../team/updateMember';

export const RECORD_DEFINITIONS = {
  'bakery.update': updateBakery,
  'outlet.save': saveOutlet,
  'member.update': updateMember,
  'member.rename': renameMember,
  'review.settle': settleFlags,
  'review.accept': acceptRejection,
  'review.dismiss': dismissRejection,
  'item.save': saveItem,
  'item.import': importItems,
  'item.setPrices': setPrices,
  'item.remove': removeItem,
  'item.restore': restoreItem,
  'item.setPhoto': setItemPhoto,
  'stock.receive': receiveStock,
  'stock.issue': issueStock,
  'stock.waste': wasteStock,
  'stock.adjust': adjustStock,
  'stock.count': countStock,
  'stock.decide': decideAdjustments,
  'stock.undo': undoMovements,
  'stock.correct': correctReceipt,
  'recipe.save': saveRecipe,
  'recipe.setActive': setRecipeActive,
  'run.start': startRun,
  'run.advance': advanceRun,
  'run.pack': packRun,
  'run.cancel': cancelRun,
  'run.correct': correctRun,
  'run.bake': bakeRun,
  'sale.make': makeSale,
  'sale.return': returnSale,
  'customer.save': saveCustomer,
  'customer.import': importCustomers,
  'customer.pay': recordRepayment,
  'customer.voidPayment': voidRepayment,
  'customer.refund': payRefundDue,
  'customer.writeOff': writeOffDebt,
  'order.place': placeOrder,
  'order.update': updateOrder,
  'order.deposit': takeDeposit,
  'order.refund': refundDeposit,
  'order.cancel': cancelOrder,
  'order.pause': pauseOrder,
  'order.skip': skipOrderDay,
  'shift.open': openShift,
  'shift.handOver': handOverCash,
  'shift.close': closeShift,
  'shift.correct': correctShift,
  'payment.changeMethod': changePaymentMethod,
  'payment.confirm': confirmPayments,
  'payment.reverse': reverseUnreceivedPayment,
  'staff.settle': settleStaffDebt,
  'dispatch.send': sendStock,
  'dispatch.accept': acceptDispatch,
  'dispatch.correct': correctDispatch,
  'dispatch.cancel': cancelDispatch,
  'trip.dispatch': dispatchTrip,
  'trip.accept': acceptTrip,
  'trip.close': closeTrip,
  'trip.confirm': confirmTrip,
  'expense.add': addExpense,
  'expense.void': voidExpense,
  'alert.read': readAlerts,
};

export type RecordType = keyof typeof RECORD_DEFINITIONS;

export const RECORD_TYPES = Object.keys(RECORD_DEFINITIONS) as RecordType[];

/** The `data` of a record as it is sent. */
export type RecordData<Type extends RecordType> = z.input<
  (typeof RECORD_DEFINITIONS)[Type]['schema']
>;

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(RECORD_DEFINITIONS, type);
}
