// The load form's schema, choices and prefilled values.
import type { Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import { findLastLoad } from '@loafbook/core/distribution/overview';
import { findOpenTrip } from '@loafbook/core/distribution/trips';
import { hasPermission } from '@loafbook/core/permissions';
import { listRunOutputs } from '@loafbook/core/production/outputs';
import { convertQuantityToUnits, type Quantity } from '@loafbook/core/quantity';
import { getOutletStock } from '@loafbook/core/stock/levels';
import { isProduct, type Item } from '@loafbook/core/stock/tables';
import type { Member } from '@loafbook/core/team/tables';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import {
  allowBlank,
  createMoneyField,
  createTextField,
  createUnitsField,
  formatMoneyField,
} from '@/features/shared/fieldSchemas';

export const loadUnitsField = allowBlank(createUnitsField({ allowZero: true })).optional();

export const loadFormSchema = z
  .object({
    vanId: z.string(),
    driverId: createTextField(),
    fromOutletId: z.string(),
    unitsByItemId: z.record(z.string(), loadUnitsField),
    float: allowBlank(createMoneyField({ allowZero: true })),
  })
  .transform(({ unitsByItemId, float, ...ids }) => ({
    ...ids,
    float: float ?? undefined,
    lines: Object.entries(unitsByItemId).flatMap(([itemId, units]) =>
      units ? [{ itemId, units }] : []
    ),
  }));

export type LoadValues = z.input<typeof loadFormSchema>;
export type LoadForm = UseFormReturn<LoadValues, unknown, z.output<typeof loadFormSchema>>;
type LoadPrefill = Pick<LoadValues, 'fromOutletId' | 'unitsByItemId' | 'float'>;

export interface LoadableProduct {
  item: Item;
  availableQty: Quantity;
}

function listActiveProducts(books: Books): Item[] {
  return books.listRows('item').filter((item) => isProduct(item) && !item.archived);
}

/** Lists the products by name, with those that the source has none of last. */
export function listLoadableProducts(books: Books, fromOutletId: string): LoadableProduct[] {
  const products = listActiveProducts(books).map((item) => ({
    item,
    availableQty: getOutletStock(books, item.id, fromOutletId),
  }));
  return sortBy(
    products,
    ({ availableQty }) => (availableQty > 0 ? 0 : 1),
    ({ item }) => item.name.toLowerCase()
  );
}

export function listDrivers(books: Books): Member[] {
  return sortBy(
    books.listRows('member').filter((member) => member.active && hasPermission(member, 'drive')),
    (member) => (member.role === 'driver' ? 0 : 1),
    (member) => member.name.toLowerCase()
  );
}

/** The van's present or last driver, else the one assigned to it, else the only one, else blank. */
export function getDefaultDriverId(books: Books, vanId: string): string {
  const openTrip = findOpenTrip(books, vanId);
  if (openTrip) return openTrip.driverMemberId;
  const candidates = listDrivers(books);
  const drivers = candidates.filter(({ role }) => role === 'driver');
  const lastDriverId = findLastLoad(books, vanId)?.driverMemberId;
  const driver =
    candidates.find(({ id }) => id === lastDriverId) ??
    drivers.find(({ outletId }) => outletId === vanId || drivers.length === 1);
  return driver?.id ?? '';
}

/** Returns a field for every product, blank unless `lines` has it. Archived products have none. */
export function formatUnitFields(
  books: Books,
  lines: [itemId: string, units: number][] = []
): LoadValues['unitsByItemId'] {
  const unitsByItemId = new Map(lines);
  return Object.fromEntries(
    listActiveProducts(books).map(({ id }) => [id, String(unitsByItemId.get(id) ?? '')])
  );
}

export function getLastLoadPrefill(books: Books, vanId: string): LoadPrefill | undefined {
  const load = findLastLoad(books, vanId);
  if (!load) return undefined;
  // The driver of an open trip already holds its float.
  const isReload = findOpenTrip(books, vanId) !== undefined;
  return {
    fromOutletId: load.fromOutletId,
    unitsByItemId: formatUnitFields(
      books,
      load.lines.map(({ itemId, qty }) => [itemId, convertQuantityToUnits(qty)])
    ),
    float: load.float && !isReload ? formatMoneyField(load.float) : '',
  };
}

export function getRunPrefill(books: Books, runId: string): LoadPrefill | undefined {
  const run = books.getRow('productionRun', runId);
  if (!run) return undefined;
  return {
    fromOutletId: run.outletId,
    unitsByItemId: formatUnitFields(
      books,
      listRunOutputs(books, runId).map(({ productItemId, actual }) => [productItemId, actual ?? 0])
    ),
    float: '',
  };
}
