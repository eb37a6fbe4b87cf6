// The records that suspend a standing order, until further notice or for one day.
import { z } from 'zod';

import { getLocalDay } from '../calendar';
import { defineRecord, type RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { daySchema, idSchema } from '../schemas';
import { putOrder, requireOpenOrder } from './orders';
import { addRecentDay, isStandingOrder } from './schedule';
import type { CustomerOrder } from './tables';

function requireStandingOrder(context: RuleContext, orderId: string): CustomerOrder {
  const order = requireOpenOrder(context, orderId);
  if (!isStandingOrder(order)) throw new Refusal('not_a_standing_order', { orderId });
  return order;
}

export const pauseOrder = defineRecord({
  permission: 'sellAtCounter',
  schema: z.object({ orderId: idSchema, isPaused: z.boolean() }),

  checkAndMove(context, { orderId, isPaused }) {
    putOrder(context, { ...requireStandingOrder(context, orderId), isPaused });
  },
});

export const skipOrderDay = defineRecord({
  permission: 'sellAtCounter',
  schema: z.object({ orderId: idSchema, day: daySchema, isSkipped: z.boolean() }),

  checkAndMove(context, { orderId, day, isSkipped }) {
    const order = requireStandingOrder(context, orderId);
    const skippedDays = isSkipped
      ? addRecentDay(order.skippedDays, day, getLocalDay(context.at, context.bakery.timeZone))
      : order.skippedDays.filter((skippedDay) => skippedDay !== day);
    putOrder(context, { ...order, skippedDays });
  },
});
