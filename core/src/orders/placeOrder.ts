import { requireRow } from '../books/books';
import { ZERO_MONEY } from '../money';
import { defineRecord } from '../records/recordDefinition';
import { moneyPaymentSchema } from '../sales/payments';
import { requireTill, tillSchema } from '../sales/till';
import { idSchema } from '../schemas';
import { putOrder } from './orders';
import type { CustomerOrder } from './tables';
import { checkDepositLimit, postDeposit } from './takeDeposit';
import { checkOrderTerms, orderTermsSchema } from './terms';

export const placeOrder = defineRecord({
  permission: 'sellAtCounter',
  schema: tillSchema.extend({
    ...orderTermsSchema.shape,
    customerId: idSchema,
    deposit: moneyPaymentSchema.nullable().default(null),
  }),

  checkAndMove(context, { outletId, shiftId, tripId, customerId, deposit, ...terms }) {
    const till = requireTill(context, { outletId, shiftId, tripId });
    requireRow(context.books, 'customer', customerId);
    checkOrderTerms(context, terms);
    const order: CustomerOrder = {
      id: context.recordId,
      status: 'open',
      outletId,
      customerId,
      ...terms,
      isPaused: false,
      skippedDays: [],
      collectedDays: [],
      depositHeld: ZERO_MONEY,
      saleId: null,
      userId: context.author.userId,
      createdAt: context.at,
      settledAt: null,
    };
    putOrder(context, order);
    if (!deposit) return;
    checkDepositLimit(order, deposit.amount);
    postDeposit(context, till, order, deposit);
  },
});
