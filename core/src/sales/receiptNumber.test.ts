import { parseReceiptQuery } from './receiptNumber';

test.each(['K701QX-0042', 'k701qx 42', 'K701QX0042', ' #k7olqx–42 '])(
  '%j is a whole number',
  (text) => {
    expect(parseReceiptQuery(text)).toEqual({ receiptNumber: 'K701QX-0042' });
  }
);

test.each(['42', '0042', '#42', '-042', 'OO42'])('%j is a counter', (text) => {
  expect(parseReceiptQuery(text)).toEqual({ receiptCounter: '0042' });
});

test.each(['K7', 'K701QX-', '%', '9'.repeat(16)])('%j is not a receipt number', (text) => {
  expect(parseReceiptQuery(text)).toBeNull();
});

test('blank text filters nothing', () => {
  expect(parseReceiptQuery(' ')).toEqual({});
});
