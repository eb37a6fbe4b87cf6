// The item and customer files that Loafbook writes. Importing one again changes nothing.
import type { Books } from '../books/books';
import { sortBy } from '../collections';
import { formatDecimal } from '../decimal';
import { formatAmount, type Money } from '../money';
import type { ItemUnits, Quantity } from '../quantity';
import { findExactUnit, formatUnitCount } from '../stock/entryUnits';
import { getOutletStock } from '../stock/levels';
import type { ItemCategory } from '../stock/tables';
import { isAmbiguousNumber } from './numbers';

export interface TextTable {
  header: string[];
  rows: string[][];
}

const ITEM_HEADER = [
  'Name',
  'Category',
  'Purchase unit',
  'Unit size',
  'Recipe unit',
  'Cost',
  'Retail price',
  'Wholesale price',
  'Reorder level',
];

const CUSTOMER_HEADER = ['Name', 'Phone', 'Credit limit', 'Debt'];

const CATEGORY_LABELS: Record<ItemCategory, string> = {
  raw: 'Raw material',
  packaging: 'Packaging',
  finished: 'Finished good',
};

export const ITEM_TEMPLATE: TextTable = {
  header: [...ITEM_HEADER, 'Stock'],
  rows: [
    ['Flour', 'Raw material', 'bag', '50', 'kg', '60000', '', '', '2', '10'],
    ['Bread bag', 'Packaging', 'pack', '100', 'piece', '2500', '', '', '5', '20'],
    ['Family loaf', 'Finished good', 'loaf', '1', 'piece', '', '1500', '1300', '', ''],
  ],
};

export const CUSTOMER_TEMPLATE: TextTable = {
  header: CUSTOMER_HEADER,
  rows: [['Corner shop', '0803 555 0101', '50000', '12500']],
};

/** Removes grouping, and pads 1.125 to 1.1250 so that its point cannot be read as grouping. */
function normalizeNumber(formattedNumber: string): string {
  const digits = formattedNumber.replaceAll(',', '').replace('−', '-');
  return isAmbiguousNumber(digits) ? `${digits}0` : digits;
}

function formatMoneyCell(amount: Money | null = null): string {
  return amount === null ? '' : normalizeNumber(formatAmount(amount));
}

/** A bare number counts purchase units. Where that would round, the cell names a smaller unit. */
function formatQuantityCell(qty: Quantity, units: ItemUnits): string {
  const unit = findExactUnit(units, qty);
  const count = normalizeNumber(formatUnitCount(qty, unit));
  return unit.kind === 'purchase' ? count : `${count} ${unit.name}`;
}

/** Stock has a column per outlet, because a total would import as one outlet's opening stock. */
export function buildItemFile(books: Books): TextTable {
  const outlets = sortBy(books.listRows('outlet'), ({ name }) => name.toLowerCase());
  const items = books.listRows('item').filter((item) => !item.archived);
  return {
    header: [...ITEM_HEADER, ...outlets.map(({ name }) => `Stock [${name}]`)],
    rows: sortBy(items, ({ name }) => name.toLowerCase()).map((item) => [
      item.name,
      CATEGORY_LABELS[item.category],
      item.purchaseUnit,
      normalizeNumber(formatDecimal(item.factor, 3)),
      item.recipeUnit,
      formatMoneyCell(item.costPerPurchaseUnit),
      formatMoneyCell(item.retailPrice),
      formatMoneyCell(item.wholesalePrice),
      formatQuantityCell(item.reorderLevel, item),
      ...outlets.map(({ id }) => formatQuantityCell(getOutletStock(books, item.id, id), item)),
    ]),
  };
}

export function buildCustomerFile(books: Books): TextTable {
  return {
    header: CUSTOMER_HEADER,
    rows: sortBy(books.listRows('customer'), ({ name }) => name.toLowerCase()).map((customer) => [
      customer.name,
      customer.phone ?? '',
      formatMoneyCell(customer.creditLimit),
      formatMoneyCell(customer.balance),
    ]),
  };
}
