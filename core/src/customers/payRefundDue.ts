import { requireRow } from '../books/books';
import { toMoney } from '../money';
import { defineRecord } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { flagRecord } from '../review/flagRecord';
import { negatePayments, postPayments } from '../sales/payments';
import { requireTill } from '../sales/till';
import { postCustomerEntry } from './ledger';
import { recordRepayment } from './recordRepayment';

export const payRefundDue = defineRecord({
  permission: 'sell',
  schema: recordRepayment.schema,

  checkAndMove(context, refund) {
    const { customerId, outletId, method, amount: total } = refund;
    const till = requireTill(context, refund);
    const customer = requireRow(context.books, 'customer', customerId);
    // If two offline tills paid the same refund, the customer owes the second one back.
    const excess = toMoney(Math.max(0, total - customer.refundDue));
    if (excess > 0) {
      if (!context.isLate('customer', customerId)) {
        throw new Refusal('exceeds_balance', { balance: customer.refundDue, excess });
      }
      flagRecord(context, { code: 'over_refund', customerId, excess });
    }
    context.books.putRow('customer', {
      ...customer,
      refundDue: toMoney(customer.refundDue - total + excess),
    });
    postCustomerEntry(context, {
      customerId,
      kind: 'refund',
      total,
      amount: excess,
      method,
      outletId,
    });
    postPayments(context, negatePayments([refund]), { ...till, purpose: 'repayment', customerId });
  },
});
