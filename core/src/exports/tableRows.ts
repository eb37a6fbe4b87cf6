// Stored rows of any kind as CSV cells, with money in naira and quantities in recipe units.
import type { Row, RowKind } from '../books/tables';
import { TOTAL_MEASURES } from '../finance/tables';
import type { Money } from '../money';
import type { Quantity } from '../quantity';
import type { CsvCell } from './csv';

/** The names of the Money and Quantity fields in `Value`, at any depth. */
type ScaledField<Value, Name = never> = Value extends Money | Quantity
  ? Name
  : Value extends readonly (infer Element)[]
    ? ScaledField<Element>
    : Value extends object
      ? { [Field in keyof Value]-?: ScaledField<Value[Field], Field> }[Exclude<
          keyof Value,
          'reason'
        >]
      : never;

const MONEY = 100;
const QUANTITY = 1000;

/** The compiler requires an entry for each Money or Quantity field of any row kind. */
const FIELD_DIVISORS: Record<ScaledField<Row<RowKind>>, number> & Record<string, number> = {
  ...Object.fromEntries(TOTAL_MEASURES.dailyTotal.map((measure) => [measure, MONEY])),
  acceptedQty: QUANTITY,
  amount: MONEY,
  balance: MONEY,
  balanceAfter: MONEY,
  card: MONEY,
  cash: MONEY,
  cashDeposits: MONEY,
  cashRefunds: MONEY,
  cashRepayments: MONEY,
  cashSales: MONEY,
  cashTendered: MONEY,
  cost: MONEY,
  costAfter: MONEY,
  costBefore: MONEY,
  costPerPurchaseUnit: MONEY,
  costShare: MONEY,
  costTotal: MONEY,
  countedCash: MONEY,
  countedQty: QUANTITY,
  credit: MONEY,
  creditLimit: MONEY,
  defaultCreditLimit: MONEY,
  depositHeld: MONEY,
  depositUsed: MONEY,
  discount: MONEY,
  factor: QUANTITY,
  float: MONEY,
  handedOver: MONEY,
  netDispatchedQty: QUANTITY,
  netQty: QUANTITY,
  openingBalance: MONEY,
  paidOut: MONEY,
  purchaseTotal: MONEY,
  qty: QUANTITY,
  refundDue: MONEY,
  reorderLevel: QUANTITY,
  retailPrice: MONEY,
  revenue: MONEY,
  shortage: MONEY,
  shortfallQty: QUANTITY,
  total: MONEY,
  transfer: MONEY,
  unitPrice: MONEY,
  usedQty: QUANTITY,
  value: MONEY,
  wholesalePrice: MONEY,
  // Names that have another meaning in one kind.
  'movement.balanceAfter': QUANTITY,
  'tripLine.shortage': 1,
};

function getDivisor(kind: RowKind, field: string): number {
  return FIELD_DIVISORS[`${kind}.${field}`] ?? FIELD_DIVISORS[field] ?? 1;
}

function toCell(kind: RowKind, field: string, value: unknown): CsvCell {
  if (typeof value === 'number') return value / getDivisor(kind, field);
  if (typeof value !== 'object' || value === null) return value as CsvCell;
  // The reason of a flag or rejection keeps the units of the `dataJson` beside it.
  if (field === 'reason') return JSON.stringify(value);
  return JSON.stringify(value, (nestedField, nestedValue: unknown) =>
    typeof nestedValue === 'number' ? nestedValue / getDivisor(kind, nestedField) : nestedValue
  );
}

/** Gives nested amounts that people add up their own columns. Other nested values become JSON. */
const FLATTENERS: { [Kind in RowKind]?: (row: Row<Kind>) => object } = {
  sale: (sale) => ({
    ...sale,
    discount: sale.discount?.amount,
    discountReason: sale.discount?.reason,
  }),
  shift: ({ tally, ...shift }) => ({ ...shift, ...tally }),
};

/** Returns the cells of `row` by column name. */
export function toTableCells<Kind extends RowKind>(
  kind: Kind,
  row: Row<Kind>
): Record<string, CsvCell> {
  // A field version's values have the type of the field that it names.
  const versionedField = kind === 'fieldVersion' && String(Reflect.get(row, 'field'));
  const cells = Object.entries(FLATTENERS[kind]?.(row) ?? row).map(([field, value]) => {
    const isVersionedValue = versionedField && (field === 'value' || field === 'previousValue');
    return [field, toCell(kind, isVersionedValue ? versionedField : field, value)];
  });
  return Object.fromEntries(cells);
}
