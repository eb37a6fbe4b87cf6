import { canManageDispatch } from '@loafbook/core/distribution/deliveries';
import type { Dispatch } from '@loafbook/core/distribution/tables';
import { convertQuantityToUnits } from '@loafbook/core/quantity';

import { toCsvRows, toTimeCell, type CsvRecord } from '@/features/shared/export/csvRows';
import type { CsvContent } from '@/features/shared/export/exportFiles';
import { getRowName, getUserName } from '@/features/shared/names';
import { i18next } from '@/i18n';
import { getBooks, selectMember } from '@/state/books';

import { getDeliveryState } from './describeDelivery';

/** One row per item. A receiver gets no quantity before the count, so that it stays blind. */
export function buildDeliveriesCsv(dispatches: readonly Dispatch[]): CsvContent {
  const books = getBooks();
  const records = dispatches.flatMap((dispatch) => {
    const isBlind = dispatch.status === 'sent' && !canManageDispatch(selectMember(books), dispatch);
    return dispatch.lines.map(({ name, qty, acceptedQty, recipeUnit }): CsvRecord => ({
      time: toTimeCell(books, dispatch.sentAt),
      fromOutlet: getRowName(books, 'outlet', dispatch.fromOutletId),
      toOutlet: getRowName(books, 'outlet', dispatch.toOutletId),
      status: i18next.t(`deliveries.states.${getDeliveryState(dispatch)}`),
      item: name,
      sent: isBlind ? null : convertQuantityToUnits(qty),
      accepted: acceptedQty === null ? null : convertQuantityToUnits(acceptedQty),
      unit: recipeUnit,
      sentBy: getUserName(books, dispatch.sentBy),
      acceptedBy: dispatch.decidedBy && getUserName(books, dispatch.decidedBy),
    }));
  });
  return { title: i18next.t('deliveries.title'), rows: toCsvRows(records) };
}
