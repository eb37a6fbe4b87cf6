import { defineRecord } from '../records/recordDefinition';
import { idSchema } from '../schemas';
import { putOrder, requireOpenOrder } from './orders';
import { checkOrderTerms, orderTermsSchema } from './terms';

/** Replaces an order's terms. Its customer, outlet and deposit stay. */
export const updateOrder = defineRecord({
  permission: 'sellAtCounter',
  schema: orderTermsSchema.extend({ orderId: idSchema }),

  checkAndMove(context, { orderId, ...terms }) {
    const order = requireOpenOrder(context, orderId);
    checkOrderTerms(context, terms, order);
    putOrder(context, { ...order, ...terms });
  },
});
