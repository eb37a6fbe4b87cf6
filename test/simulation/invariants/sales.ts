import assert from 'node:assert/strict';

import { sumBy } from '@loafbook/core/arithmetic';
import { groupBy } from '@loafbook/core/collections';

import type { SimulatedBakery } from '../simulatedBakery';
import { listAppliedRecords } from './appliedRecords';
import { sumByKey } from './sumByKey';

export function checkSalesMatchRecords(bakery: SimulatedBakery) {
  const sales = listAppliedRecords(bakery, 'sale.make').map(({ id, data }) => [
    id,
    sumBy(data.lines, (line) => line.units * line.unitPrice) - (data.discount?.amount ?? 0),
  ]);
  const returns = listAppliedRecords(bakery, 'sale.return').map(({ id, data }) => [
    id,
    sumBy(data.refunds, (refund) => -refund.amount),
  ]);
  const rows = bakery.stored.books.listRows('sale').filter(({ mode }) => mode !== 'keptDeposit');
  assert.deepEqual(
    sumByKey(rows.map(({ id, total }) => [id, total])),
    Object.fromEntries([...sales, ...returns])
  );
}

export function checkPaymentsMatchSales({ stored: { books } }: SimulatedBakery) {
  for (const { id, total, depositUsed } of books.listRows('sale')) {
    const paid = sumBy(books.findRows('payment', 'saleId', id), (payment) => payment.amount);
    assert.equal(paid + depositUsed, total);
  }
}

export function checkMovementsMatchSales({ stored: { books } }: SimulatedBakery) {
  const movements = books
    .listRows('movement')
    .filter(({ type }) => type === 'sale' || type === 'return');
  assert.deepEqual(
    sumByKey(movements.map(({ refId, qty }) => [refId, -qty])),
    sumByKey(books.listRows('saleLine').map(({ saleId, qty }) => [saleId, qty]))
  );
}

export function checkReceiptNumbersHaveNoGaps({ stored }: SimulatedBakery) {
  const sales = stored.records
    .listRows()
    .filter(({ type }) => type === 'sale.make' || type === 'sale.return');
  for (const records of groupBy(sales, (record) => record.deviceId).values()) {
    const counters = records.map(({ dataJson }) =>
      Number(JSON.parse(dataJson).receiptNumber.split('-')[1])
    );
    assert.deepEqual(
      counters,
      records.map((_, index) => index + 1)
    );
  }
}
