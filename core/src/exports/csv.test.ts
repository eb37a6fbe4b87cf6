import { formatCsv, formatCsvLines, toMoneyCell } from './csv';

it('starts a file with a byte-order mark', () => {
  expect(formatCsv([['Name'], ['₦ loaf']])).toBe('\uFEFFName\r\n₦ loaf\r\n');
});

it.each(['=1+1', '+234803', '-5+A1', '@home', '\t=1', '=1\n+1', "'=1"])(
  'prefixes the text %j with an apostrophe',
  (text) => {
    expect(formatCsvLines([[text]])).toBe(`"'${text}"\r\n`);
  }
);

it('writes a negative amount as a plain number', () => {
  expect(formatCsvLines([[toMoneyCell(-123_456_789)]])).toBe('-1234567.89\r\n');
});

it('leaves a negative number in a string unescaped', () => {
  expect(formatCsvLines([['-2.5']])).toBe('-2.5\r\n');
});

it('distinguishes an unknown amount from zero', () => {
  expect(formatCsvLines([[toMoneyCell(undefined), toMoneyCell(0)]])).toBe(',0\r\n');
});

it('quotes commas and quotation marks', () => {
  expect(formatCsvLines([['Cake, 8"']])).toBe('"Cake, 8"""\r\n');
});

it('adds no blank line for a page without rows', () => {
  expect(formatCsvLines([])).toBe('');
});
