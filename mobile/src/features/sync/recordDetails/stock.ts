import type { Books } from '@loafbook/core/books/books';
import { sumMoney, type Money } from '@loafbook/core/money';
import { formatQuantity, toQuantity, type Quantity } from '@loafbook/core/quantity';
import { calculateValue } from '@loafbook/core/unitCost';

import { i18next } from '@/i18n';

import { formatItemQuantity, getRowName, joinDetails } from '../../shared/names';
import { createOutletLine, omitEmptyLines } from './lines';
import type { DetailBuilders, ParsedData, RecordDetails, RecordLine } from './types';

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
    ...createQuantityLine(books, { itemId, qty }),
    amount: calculateValue(qty, unitQty ? { amount: costPerPurchaseUnit, qty: unitQty } : null),
  };
}

export function createQuantityLine(
  books: Books,
  { itemId, qty }: { itemId: string; qty: Quantity }
): RecordLine {
  return {
    label: getRowName(books, 'item', itemId),
    detail: formatItemQuantity(books, itemId, qty),
  };
}

/** Skips the rows that this device does not hold. */
function listQuantityLines(
  books: Books,
  kind: 'movement' | 'adjustmentRequest',
  ids: string[]
): RecordLine[] {
  return ids
    .flatMap((id) => books.getRow(kind, id) ?? [])
    .map((row) => createQuantityLine(books, row));
}

function joinLabels(lines: RecordLine[]): string {
  return lines.map((line) => line.label).join(', ');
}

function describeItem({ itemId }: { itemId: string }, books: Books): RecordDetails {
  return { subtitle: getRowName(books, 'item', itemId) };
}

function describeWithdrawal(withdrawal: ParsedData<'stock.issue'>, books: Books): RecordDetails {
  const quantityLine = createQuantityLine(books, withdrawal);
  return {
    subtitle: joinDetails(quantityLine.label, withdrawal.reason),
    lines: omitEmptyLines([
      quantityLine,
      { label: t('sync.fields.takenBy'), detail: withdrawal.takenBy },
      createOutletLine(books, withdrawal.outletId),
    ]),
  };
}

export const stockDetails = {
  'item.save': (edit, books) => ({
    subtitle: getRowName(books, 'item', edit.itemId) || edit.name,
    lines: listItemLines(books, edit),
  }),
  'item.setPrices': ({ lines }, books) => ({
    subtitle: lines.map(({ itemId }) => getRowName(books, 'item', itemId)).join(', '),
    lines: lines.flatMap((change) =>
      listItemLines(books, change).map(({ label, amount }) => ({
        label: getRowName(books, 'item', change.itemId),
        detail: label,
        amount,
      }))
    ),
  }),
  'item.remove': describeItem,
  'item.restore': describeItem,
  'stock.receive': ({ lines, supplier, outletId }, books) => {
    const receivedLines = lines.map((line) => createReceivedLine(books, line));
    return {
      subtitle: joinLabels(receivedLines),
      // A role that does not hold the items cannot value them.
      amount: sumMoney(receivedLines, (line) => line.amount) || undefined,
      lines: omitEmptyLines([
        ...receivedLines,
        { label: t('sync.fields.supplier'), detail: supplier },
        createOutletLine(books, outletId),
      ]),
    };
  },
  'stock.issue': describeWithdrawal,
  'stock.waste': describeWithdrawal,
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
  'stock.count': ({ lines, outletId }, books) => {
    const countedLines = lines.map(({ itemId, countedQty }) =>
      createQuantityLine(books, { itemId, qty: countedQty })
    );
    return {
      subtitle: joinLabels(countedLines),
      lines: [...countedLines, createOutletLine(books, outletId)],
    };
  },
  'stock.decide': ({ requestIds, status }, books) => {
    const lines = listQuantityLines(books, 'adjustmentRequest', requestIds);
    return { subtitle: joinDetails(t(`sync.fields.${status}`), joinLabels(lines)), lines };
  },
  'stock.undo': ({ movementIds, reason }, books) => {
    const lines = listQuantityLines(books, 'movement', movementIds);
    return { subtitle: joinDetails(joinLabels(lines), reason), lines };
  },
  'stock.correct': ({ movementId, qty, costPerPurchaseUnit, reason }, books) => {
    const receipt = books.getRow('movement', movementId);
    const lines = receipt
      ? [createQuantityLine(books, { ...receipt, qty: qty ?? receipt.qty })]
      : [];
    return {
      subtitle: joinDetails(joinLabels(lines), reason),
      lines: [...lines, { label: t('sync.fields.cost'), amount: costPerPurchaseUnit }],
    };
  },
} satisfies Partial<DetailBuilders>;
