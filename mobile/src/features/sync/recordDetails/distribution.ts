import type { Books } from '@loafbook/core/books/books';
import { applyAcceptedCounts } from '@loafbook/core/distribution/dispatches';
import type { Money } from '@loafbook/core/money';
import { formatStockQuantity } from '@loafbook/core/quantity';

import { i18next } from '@/i18n';

import { getRowName, joinDetails } from '../../shared/names';
import { describeUnits, omitEmptyLines } from './lines';
import { createQuantityLine } from './stock';
import type { DetailBuilders, ParsedData, RecordDetails } from './types';

const { t } = i18next;

interface Declaration {
  tripId: string;
  returned?: ParsedData<'trip.close'>['returned'];
  cashHandedIn?: Money | null;
}

function describeRoute(books: Books, fromOutletId: string, toOutletId: string): string {
  return t('sync.fields.route', {
    from: getRowName(books, 'outlet', fromOutletId),
    to: getRowName(books, 'outlet', toOutletId),
  });
}

function describeDispatch(books: Books, dispatchId: string): string | undefined {
  const dispatch = books.getRow('dispatch', dispatchId);
  return dispatch && describeRoute(books, dispatch.fromOutletId, dispatch.toOutletId);
}

function describeTrip(books: Books, tripId: string): string | undefined {
  const trip = books.getRow('trip', tripId);
  if (!trip) return undefined;
  return joinDetails(
    getRowName(books, 'outlet', trip.outletId),
    getRowName(books, 'member', trip.driverMemberId)
  );
}

function describeDeclaration(
  { tripId, returned = [], cashHandedIn, float }: Declaration & { float?: Money },
  books: Books
): RecordDetails {
  return {
    subtitle: describeTrip(books, tripId),
    lines: omitEmptyLines([
      ...returned.map(({ itemId, units, damagedUnits }) => ({
        label: getRowName(books, 'item', itemId),
        detail: t('sync.fields.leftovers', { units, damagedUnits }),
      })),
      { label: t('sync.fields.cashHandedIn'), amount: cashHandedIn },
      { label: t('sync.fields.float'), amount: float },
    ]),
  };
}

export const distributionDetails = {
  'dispatch.send': ({ fromOutletId, toOutletId, lines }, books) => ({
    subtitle: describeRoute(books, fromOutletId, toOutletId),
    lines: lines.map((line) => createQuantityLine(books, line)),
  }),
  'dispatch.accept': ({ dispatchId, counts = [] }, books) => {
    const dispatch = books.getRow('dispatch', dispatchId);
    return {
      subtitle: describeDispatch(books, dispatchId),
      lines:
        dispatch &&
        applyAcceptedCounts(dispatch, counts).map((line) => ({
          label: line.name,
          detail: formatStockQuantity(line.acceptedQty, line),
        })),
    };
  },
  'dispatch.correct': ({ dispatchId, counts }, books) => ({
    subtitle: describeDispatch(books, dispatchId),
    lines: counts.map((line) => createQuantityLine(books, line)),
  }),
  'dispatch.cancel': ({ dispatchId }, books) => ({ subtitle: describeDispatch(books, dispatchId) }),
  'trip.dispatch': ({ fromOutletId, vanId, driverId, lines, float }, books) => ({
    subtitle: describeRoute(books, fromOutletId, vanId),
    lines: omitEmptyLines([
      { label: t('account.roles.driver'), detail: getRowName(books, 'member', driverId) },
      { label: t('sync.fields.load'), detail: describeUnits(books, lines) },
      { label: t('sync.fields.float'), amount: float },
    ]),
  }),
  'trip.accept': ({ tripId }, books) => ({ subtitle: describeTrip(books, tripId) }),
  'trip.close': describeDeclaration,
  'trip.confirm': describeDeclaration,
} satisfies Partial<DetailBuilders>;
