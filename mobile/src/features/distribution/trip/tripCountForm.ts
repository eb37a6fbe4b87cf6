// The form that counts a trip's leftovers and cash. No field is prefilled.
import { sortBy } from '@loafbook/core/collections';
import { z } from 'zod';

import {
  allowBlank,
  createMoneyField,
  createUnitsField,
  parseDependentField,
  type FieldSchema,
} from '../../shared/fieldSchemas';
import type { Money } from '@loafbook/core/money';
import type { TripDetails } from './tripDetails';

const fieldsSchema = z.object({
  products: z.array(
    z.object({ itemId: z.string(), name: z.string(), units: z.string(), damagedUnits: z.string() })
  ),
  cashHandedIn: z.string(),
  float: z.string(),
});

export type TripCountValues = z.infer<typeof fieldsSchema>;

export interface TripCount {
  returned: { itemId: string; units: number; damagedUnits: number }[];
  cashHandedIn: Money;
  /** Only a correction asks for it. */
  float?: Money;
}

/** Reads a blank field as `fallback`. A null `fallback` makes the field required. */
function applyFallback<Value>(
  field: FieldSchema<Value>,
  fallback: Value | null
): FieldSchema<Value> {
  return fallback === null ? field : allowBlank(field).transform((value) => value ?? fallback);
}

/** Closing requires every good count and the cash. In a correction, a blank keeps its figure. */
export function createTripCountSchema({
  trip,
  shift,
  lines,
}: TripDetails): z.ZodType<TripCount, TripCountValues> {
  const unitsField = createUnitsField({ allowZero: true });
  const moneyField = createMoneyField({ allowZero: true });
  const cashField = applyFallback(moneyField, shift.countedCash);
  return fieldsSchema.transform(({ products, cashHandedIn, float }, context) => ({
    returned: products.map((product, index) => {
      const { itemId } = product;
      const { broughtBack = 0, damaged = 0 } = lines.find((line) => line.itemId === itemId) ?? {};
      const parseCount = (name: 'units' | 'damagedUnits', fallback: number | null): number =>
        parseDependentField(applyFallback(unitsField, fallback), product[name], context, [
          'products',
          index,
          name,
        ]);
      return {
        itemId,
        units: parseCount('units', trip.closedAt ? broughtBack : null),
        damagedUnits: parseCount('damagedUnits', damaged),
      };
    }),
    cashHandedIn: parseDependentField(cashField, cashHandedIn, context, ['cashHandedIn']),
    float: parseDependentField(allowBlank(moneyField), float, context, ['float']) ?? undefined,
  }));
}

export function createProductFields(
  itemId: string,
  name: string
): TripCountValues['products'][number] {
  return { itemId, name, units: '', damagedUnits: '' };
}

/** Includes the products of unaccepted loads, because closing the trip accepts those loads. */
export function createTripCountValues({ lines, unacceptedLoads }: TripDetails): TripCountValues {
  const allLines = [...unacceptedLoads.flatMap((load) => load.lines), ...lines];
  const namesById = new Map(allLines.map(({ itemId, name }) => [itemId, name]));
  const products = [...namesById].map(([itemId, name]) => createProductFields(itemId, name));
  return {
    products: sortBy(products, ({ name }) => name.toLowerCase()),
    cashHandedIn: '',
    float: '',
  };
}
