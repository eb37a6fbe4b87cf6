import { createShift } from '../cash/shifts';
import { toMoney } from '../money';
import { calculateTripResult } from './tripResult';

function createCountedShift(expectedCash: number, countedCash: number) {
  const fields = {
    id: 'trip',
    outletId: 'van',
    userId: 'driver',
    openedAt: '2026-03-02T05:00:00.000Z',
  };
  return { ...createShift(fields, toMoney(expectedCash)), countedCash: toMoney(countedCash) };
}

const createLine = (shortage: number) => ({ shortage, retailPrice: toMoney(1000) });

test('the total adds missing units at retail to the cash short', () => {
  const result = calculateTripResult([createLine(1)], createCountedShift(25_000, 23_500));
  expect(result).toMatchObject({ shortUnits: 1, cashShort: 1500, totalShort: 2500 });
});

test('a surplus of one product does not offset a shortage of another', () => {
  const result = calculateTripResult([createLine(2), createLine(-3)], createCountedShift(0, 0));
  expect(result).toMatchObject({ shortUnits: 2, surplusUnits: 3, totalShort: 2000 });
});

test('cash over does not offset missing units', () => {
  const result = calculateTripResult([createLine(1)], createCountedShift(5000, 6000));
  expect(result).toMatchObject({ cashShort: 0, cashOver: 1000, totalShort: 1000 });
});

test('missing units without a price are counted but not charged', () => {
  expect(
    calculateTripResult([{ shortage: 2, retailPrice: null }], createCountedShift(0, 0))
  ).toMatchObject({ shortUnits: 2, totalShort: 0 });
});
