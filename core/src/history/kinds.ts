// The row kinds whose whole history can be paged, with their order and filters.
import { z } from 'zod';

import type { StringField } from '../books/tableDefinition';
import type { Row, RowKind } from '../books/tables';
import type { Day } from '../calendar';
import { LOSS_CAUSES } from '../finance/tables';
import { LIMITS } from '../limits';
import type { Permission } from '../permissions';
import { PAYMENT_METHODS, PAYMENT_PURPOSES, SALE_MODES } from '../sales/tables';
import { createTextSchema, idSchema, nameSchema } from '../schemas';
import { MOVEMENT_TYPES } from '../stock/tables';

interface HistoryDefinition<TextField extends string = string, Field = string> {
  permission: Permission;
  /** Rows are listed in descending order of this field. It needs an index and is never null. */
  timeField: TextField;
  timeType: 'instant' | 'day';
  /** Integer fields that order rows of equal time. The id is always the last tie-breaker. */
  tieBreakers?: readonly Field[];
  /** The fields that can be filtered by equality, besides `id`. */
  filters: { [Name in TextField]?: z.ZodType<string> };
  /** The filter fields that have an index ending in `timeField`, most selective first. */
  indexedFields?: readonly TextField[];
  /** Kinds whose rows share this kind's ids, and are listed among an entry's children. */
  joinedKinds?: readonly RowKind[];
}

const definitions = {
  movement: {
    permission: 'manageStock',
    timeField: 'createdAt',
    timeType: 'instant',
    tieBreakers: ['sequence', 'ordinal'],
    filters: {
      itemId: idSchema,
      userId: idSchema,
      outletId: idSchema,
      type: z.enum(MOVEMENT_TYPES),
      supplier: nameSchema,
    },
    indexedFields: ['itemId', 'type'],
  },
  costVersion: {
    permission: 'manageStock',
    timeField: 'effectiveAt',
    timeType: 'instant',
    tieBreakers: ['sequence'],
    filters: { itemId: idSchema },
    indexedFields: ['itemId'],
  },
  productionRun: {
    permission: 'runProduction',
    timeField: 'startedAt',
    timeType: 'instant',
    filters: { outletId: idSchema, recipeId: idSchema, startedBy: idSchema },
  },
  sale: {
    permission: 'sell',
    timeField: 'createdAt',
    timeType: 'instant',
    filters: {
      outletId: idSchema,
      customerId: idSchema,
      userId: idSchema,
      mode: z.enum(SALE_MODES),
      originalSaleId: idSchema,
      receiptNumber: createTextSchema(LIMITS.receiptNumberLength),
      receiptCounter: createTextSchema(LIMITS.receiptNumberLength),
    },
    indexedFields: ['receiptNumber', 'originalSaleId', 'receiptCounter', 'customerId'],
  },
  customerEntry: {
    permission: 'sell',
    timeField: 'createdAt',
    timeType: 'instant',
    tieBreakers: ['sequence'],
    filters: { customerId: idSchema, outletId: idSchema },
    indexedFields: ['customerId'],
  },
  expense: {
    permission: 'readFinance',
    timeField: 'date',
    timeType: 'day',
    filters: { outletId: idSchema },
  },
  shift: {
    permission: 'sell',
    timeField: 'openedAt',
    timeType: 'instant',
    filters: { userId: idSchema },
  },
  trip: {
    permission: 'drive',
    timeField: 'openedAt',
    timeType: 'instant',
    filters: { driverMemberId: idSchema, outletId: idSchema },
    joinedKinds: ['shift'],
  },
  loss: {
    permission: 'readFinance',
    timeField: 'createdAt',
    timeType: 'instant',
    filters: { cause: z.enum(LOSS_CAUSES), userId: idSchema, outletId: idSchema },
  },
  staffEntry: {
    permission: 'sell',
    timeField: 'createdAt',
    timeType: 'instant',
    filters: { userId: idSchema },
  },
  payment: {
    permission: 'supervise',
    timeField: 'createdAt',
    timeType: 'instant',
    filters: {
      method: z.enum(PAYMENT_METHODS),
      purpose: z.enum(PAYMENT_PURPOSES),
      outletId: idSchema,
    },
    joinedKinds: ['paymentCheck'],
  },
} satisfies { [Kind in RowKind]?: HistoryDefinition<StringField<Row<Kind>>, keyof Row<Kind>> };

export type HistoryKind = keyof typeof definitions;

export const HISTORIES: Record<HistoryKind, HistoryDefinition> = definitions;

export const HISTORY_KINDS = Object.keys(HISTORIES) as HistoryKind[];

/** `from` and `to` are inclusive days, and `hour` an hour of each, in the bakery's time zone. */
export type HistoryFilter<Kind extends HistoryKind> = {
  from?: Day;
  to?: Day;
  hour?: number;
  id?: string;
} & {
  [Field in keyof (typeof definitions)[Kind]['filters']]?: string;
};
