// Chooses the rows of the sample bakery that routes with a parameter open.
import type { Books } from '@loafbook/core/books/books';
import type { Row, RowKind } from '@loafbook/core/books/tables';
import { sortBy } from '@loafbook/core/collections';

import { SUPPLIES } from '../../../dev/sample/catalogue/supplies';
import { SHOP_ID } from '../../../dev/sample/outlets';

export type SampleRowIds = ReturnType<typeof selectSampleRowIds>;

export function selectSampleRowIds(books: Books) {
  function findRow<Kind extends RowKind>(
    kind: Kind,
    isMatch: (row: Row<Kind>) => boolean = () => true
  ) {
    const row = sortBy(books.listRows(kind), ({ id }) => id).find(isMatch);
    if (!row) throw new Error(`The sample bakery has no ${kind} that matches ${isMatch}`);
    return row;
  }

  const driver = findRow('member', (row) => row.role === 'driver');
  return {
    closedShift: findRow('shift', (row) => row.outletId === SHOP_ID && row.status === 'closed').id,
    closedTrip: findRow('trip', (row) => row.status === 'closed').id,
    debtor: findRow('customer', (row) => row.balance > 0).id,
    delivery: findRow('dispatch', (row) => row.tripId === null).id,
    driverMember: driver.id,
    driverUser: driver.userId,
    expense: findRow('expense').id,
    finishedRun: findRow('productionRun', (row) => row.stage === 'ready').id,
    flaggedRecord: findRow('reviewFlag').recordId,
    flour: SUPPLIES.flour.id,
    mixingRun: findRow('productionRun', (row) => row.stage === 'mixing').id,
    openOrder: findRow('customerOrder', (row) => row.status === 'open' && row.depositHeld > 0).id,
    openShift: findRow('shift', (row) => row.outletId === SHOP_ID && row.status === 'open').id,
    openTrip: findRow('trip', (row) => row.status === 'accepted').id,
    packagingRun: findRow('productionRun', (row) => row.stage === 'packaging').id,
    pendingAdjustment: findRow('adjustmentRequest', (row) => row.status === 'pending').recordId,
    receipt: findRow('movement', (row) => row.type === 'receive').id,
    recipe: findRow('recipe').id,
    repayment: findRow('customerEntry', (row) => row.kind === 'payment').id,
    sale: findRow('sale', (row) => row.mode === 'wholesale').id,
    shop: SHOP_ID,
    uncheckedTransfer: findRow(
      'payment',
      (row) => row.method === 'transfer' && !books.getRow('paymentCheck', row.id)
    ).id,
  };
}
