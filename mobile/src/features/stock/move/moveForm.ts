// The values of the form that issues, wastes or adjusts an item.
import { LIMITS } from '@loafbook/core/limits';
import { toQuantity } from '@loafbook/core/quantity';
import type { Item } from '@loafbook/core/stock/tables';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { allowBlank, createTextField } from '@/features/shared/fieldSchemas';
import {
  BLANK_QUANTITY,
  mixedQuantitySchema,
  parseMixedQuantity,
} from '@/features/shared/mixedQuantity';
import { i18next } from '@/i18n';

export const MOVE_TYPES = ['issue', 'waste', 'adjust'] as const;
export const DIRECTIONS = ['decrease', 'increase'] as const;
export type MoveType = (typeof MOVE_TYPES)[number];

export const moveSchema = mixedQuantitySchema
  .extend({
    /** The item as it was when the form opened, so that the units shown are the units parsed. */
    item: z.custom<Item>(),
    type: z.enum(MOVE_TYPES),
    direction: z.enum(DIRECTIONS),
    takenBy: allowBlank(createTextField()),
    reason: allowBlank(createTextField(LIMITS.noteLength)),
  })
  .transform((values, context) => {
    const { item, type, direction, takenBy, reason } = values;
    const qty = parseMixedQuantity(item, values, context);
    const requiredName = type === 'issue' ? 'takenBy' : 'reason';
    if (values[requiredName] === null) {
      const message = i18next.t(`movements.move.${requiredName}Required`);
      context.addIssue({ code: 'custom', message, path: [requiredName] });
    }
    if (context.issues.length > 0) return z.NEVER;

    if (type === 'issue') return { qty, reason, takenBy };
    const isNegative = type === 'adjust' && direction === 'decrease';
    return { qty: isNegative ? toQuantity(-qty) : qty, reason };
  });

type MoveValues = z.input<typeof moveSchema>;
export type Move = z.output<typeof moveSchema>;
export type MoveForm = UseFormReturn<MoveValues, unknown, Move>;

export function createMoveValues(item: Item, type: MoveType): MoveValues {
  return { ...BLANK_QUANTITY, item, type, direction: 'decrease', takenBy: '', reason: '' };
}
