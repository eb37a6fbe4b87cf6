// Words a planned row's values and problems.
import type { Books } from '@loafbook/core/books/books';
import type { ImportField } from '@loafbook/core/imports/columns';
import type { Problem } from '@loafbook/core/imports/plan';
import { LIMITS } from '@loafbook/core/limits';
import { formatMoney, type Money } from '@loafbook/core/money';
import { formatQuantity, ONE_RECIPE_UNIT, type Quantity } from '@loafbook/core/quantity';
import { formatExactQuantity } from '@loafbook/core/stock/entryUnits';

import { i18next } from '@/i18n';
import { selectBakery } from '@/state/books';

import type { Edit } from './importers';

const { t } = i18next;

export function truncateText(text: string): string {
  return text.length > LIMITS.nameLength ? `${text.slice(0, LIMITS.nameLength)}…` : text;
}

export function describeProblem({ code, field, value }: Problem): string {
  return t(`imports.problems.${code}`, {
    field: t(`imports.fields.${field}`),
    value: truncateText(value),
  });
}

/** Lists the values as they would be saved, so that a misread number shows before it is. */
export function describeEdit(books: Books, edit: Edit | undefined): string | undefined {
  if (!edit) return undefined;
  const { currency } = selectBakery(books);
  const existing = edit.itemId ? books.getRow('item', edit.itemId) : undefined;
  const { recipeUnit = 'piece', purchaseUnit = '', factor = ONE_RECIPE_UNIT } = existing ?? edit;
  const describeMoney = (amount: Money | null = null): string | null =>
    amount === null ? null : formatMoney(amount, currency);
  const describeQuantity = (qty?: Quantity): string | null =>
    qty === undefined ? null : formatExactQuantity(qty, { recipeUnit, purchaseUnit, factor });

  const values: [ImportField, string | null | undefined][] = [
    [
      'unitSize',
      existing || factor === ONE_RECIPE_UNIT ? null : formatQuantity(factor, recipeUnit),
    ],
    ['cost', describeMoney(edit.costPerPurchaseUnit)],
    ['retailPrice', describeMoney(edit.retailPrice)],
    ['wholesalePrice', describeMoney(edit.wholesalePrice)],
    ['reorderLevel', describeQuantity(edit.reorderLevel)],
    ['stock', describeQuantity(edit.openingQty)],
    ['phone', edit.phone],
    ['creditLimit', describeMoney(edit.creditLimit)],
    ['debt', describeMoney(edit.openingBalance)],
  ];
  return [
    ...(edit.category ? [t(`stock.categories.${edit.category}`)] : []),
    ...values.flatMap(([field, value]) =>
      value ? `${t(`imports.fields.${field}`)} ${value}` : []
    ),
  ].join(' · ');
}
