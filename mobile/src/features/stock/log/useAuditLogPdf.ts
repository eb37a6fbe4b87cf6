// The content of the audit log's PDF, which states its filter and whatever it leaves out.
import type { Books } from '@loafbook/core/books/books';
import { findLateMovementIds } from '@loafbook/core/stock/auditLog';
import { formatExactQuantity, formatQuantityChange } from '@loafbook/core/stock/entryUnits';
import type { Movement, MovementType } from '@loafbook/core/stock/tables';
import { useTranslation } from 'react-i18next';

import { getRowName, getUserName, joinDetails } from '@/features/shared/names';
import type { BuildPdfContent } from '@/features/shared/export/exportFiles';
import { useDateFormat } from '@/features/shared/useDateFormat';
import { getBooks, useFormatMoney } from '@/state/books';
import { loadHistory, type LoadedHistory } from '@/state/loadHistory';

import { describeMovement, listMovementBadges } from '../describeMovement';
import type { MovementFilter } from './useAuditLogFilter';

/** About 100 pages, which a low-cost phone can still lay out. */
const MAX_PDF_ROWS = 2000;

const COLUMNS = [
  { name: 'time', flex: 3.2 },
  { name: 'item', flex: 3.5 },
  { name: 'description', flex: 5 },
  { name: 'outlet', flex: 2.2 },
  { name: 'user', flex: 2.2 },
  { name: 'quantity', flex: 2.2, align: 'right' },
  { name: 'balance', flex: 2.4, align: 'right' },
  { name: 'value', flex: 2.5, align: 'right' },
] as const;

export function useAuditLogPdf(filter: MovementFilter): BuildPdfContent {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { formatDayRange, formatFullInstant } = useDateFormat();

  function describeFilter(books: Books): string {
    const { from, to, itemId, userId, type, outletId } = filter;
    return joinDetails(
      from && to ? formatDayRange({ from, to }) : t('dates.range.all'),
      itemId && getRowName(books, 'item', itemId),
      userId && getUserName(books, userId),
      type && t(`stock.log.types.${type as MovementType}`),
      filter.supplier,
      outletId && getRowName(books, 'outlet', outletId)
    );
  }

  function describeExtent({
    entries,
    isOffline,
    completeAfter,
  }: LoadedHistory<'movement'>): string {
    if (entries.length > MAX_PDF_ROWS) return t('auditLog.pdf.truncated', { limit: MAX_PDF_ROWS });
    if (!isOffline) return t('auditLog.pdf.complete', { count: entries.length });
    if (!completeAfter) return t('auditLog.pdf.deviceOnly');
    return t('auditLog.pdf.deviceOnlyAfter', { time: formatFullInstant(completeAfter) });
  }

  function buildCells(books: Books, movement: Movement, isLate: boolean): string[] {
    const item = books.getRow('item', movement.itemId);
    const badgeLabels = listMovementBadges(movement, isLate, t).map(({ label }) => label);
    return [
      formatFullInstant(movement.createdAt),
      item?.name ?? '',
      joinDetails(describeMovement(movement, t), movement.reason, ...badgeLabels),
      getRowName(books, 'outlet', movement.outletId),
      getUserName(books, movement.userId),
      item ? formatQuantityChange(movement.qty, item) : '',
      item ? formatExactQuantity(movement.balanceAfter, item) : '',
      movement.unitCost && movement.value !== undefined ? formatMoney(movement.value) : '',
    ];
  }

  return async () => {
    const history = await loadHistory('movement', filter, MAX_PDF_ROWS);
    const books = getBooks();
    const movements = history.entries.slice(0, MAX_PDF_ROWS).map(({ row }) => row);
    const lateIds = findLateMovementIds(movements);
    return {
      title: t('stock.log.title'),
      subtitle: describeFilter(books),
      isLandscape: true,
      blocks: [
        { type: 'text', text: describeExtent(history) },
        {
          type: 'table',
          columns: COLUMNS.map(({ name, ...layout }) => ({
            ...layout,
            header: t(`auditLog.pdf.columns.${name}`),
          })),
          rows: movements.map((movement) => buildCells(books, movement, lateIds.has(movement.id))),
        },
      ],
    };
  };
}
