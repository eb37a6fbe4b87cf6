import type { Books } from '@loafbook/core/books/books';
import { sumMoney, type Money } from '@loafbook/core/money';
import { formatQuantity, toQuantity } from '@loafbook/core/quantity';
import { calculateValue } from '@loafbook/core/unitCost';

import { i18next } from '@/i18n';

import { formatItemQuantity, getRowName, joinDetails } from '../../shared/names';
import { createOutletLine, omitEmptyLines } from './lines';
import type { DetailBuilders, ParsedData, RecordLine } from './types';

const { t } = i18next;

function listItemLines(books: Books, edit: ParsedData<'item.save'>): RecordLine[] {
  const { category, factor, reorderLevel } = edit;
  const unit = edit.recipeUnit ?? books.getRow('item', edit.itemId)?.recipeUnit ?? 'piece';
  return omitEmptyLines([
    { label: t('sync.fields.name'), detail: edit.name },
    { label: t('sync.fields.category'), detail: category && t(`stock.categories.${category}`) },
    {
      label: t('sync.fields.purchaseUnit'),
      detail: joinDetails(edit.purchaseUnit, factor !== undefined && formatQuantity(factor, unit)),
    },
    {
      label: t('sync.fields.reorderLevel'),
      detail: reorderLevel === undefined ? null : formatQuantity(reorderLevel, unit),
    },
    { label: t('sync.fields.cost'), amount: edit.costPerPurchaseUnit },
    { label: t('sync.fields.retailPrice'), amount: edit.retailPrice },
    { label: t('sync.fields.wholesalePrice'), amount: edit.wholesalePrice },
  ]);
}

function createReceivedLine(
  books: Books,
  { itemId, qty, costPerPurchaseUnit, factor }: ParsedData<'stock.receive'>['lines'][number]
): RecordLine & { amount: Money } {
  const unitQty = factor ?? books.getRow('item', itemId)?.factor;
  return {
    label: getRowName(books, 'item', itemId),
    detail: formatItemQuantity(books, itemId, qty),
    amount: calculateValue(qty, unitQty ? { amount: costPerPurchaseUnit, qty: unitQty } : null),
  };
}

export const stockDetails = {
  'item.save': (edit, books) => ({
    subtitle: getRowName(books, 'item', edit.itemId) || edit.name,
    lines: listItemLines(books, edit),
  }),
  'stock.receive': ({ lines, supplier, outletId }, books) => {
    const receivedLines = lines.map((line) => createReceivedLine(books, line));
    return {
      subtitle: receivedLines.map((line) => line.label).join(', '),
      amount: sumMoney(receivedLines, (line) => line.amount),
      lines: omitEmptyLines([
        ...receivedLines,
        { label: t('sync.fields.supplier'), detail: supplier },
        createOutletLine(books, outletId),
      ]),
    };
  },
  'stock.adjust': ({ itemId, qty, reason, outletId }, books) => ({
    subtitle: joinDetails(getRowName(books, 'item', itemId), reason),
    lines: [
      {
        label: t(qty > 0 ? 'sync.fields.increase' : 'sync.fields.decrease'),
        detail: formatItemQuantity(books, itemId, toQuantity(Math.abs(qty))),
      },
      createOutletLine(books, outletId),
    ],
  }),
} satisfies Partial<DetailBuilders>;
