// Matches a file's headers to fields.
import { normalizeName } from '../search';
import type { Cell } from './table';

/** Each field's headers. Of two that a file has, the earlier one wins. */
const HEADER_NAMES = {
  items: {
    name: 'name, item name, product name, item, product, ingredient, material, items, products, title, description',
    category: 'category, categories, item type, type, kind, group',
    purchaseUnit: 'purchase unit, unit, uom, unit of measure',
    unitSize: 'unit size, pack size, factor',
    recipeUnit: 'recipe unit, base unit',
    cost: 'cost, cost price, unit cost, cost per purchase unit, default unit cost, purchase price, purchase cost, buying price',
    retailPrice:
      'retail price, selling price, sales price, price, default price, unit price, retail',
    wholesalePrice: 'wholesale price, wholesale, trade price',
    reorderLevel:
      'reorder level, reorder point, low stock, minimum stock, min stock, stock alert count',
    stock:
      'stock, opening stock, in stock, current stock, current quantity, on hand, stock on hand, quantity on hand, stock quantity, quantity, qty',
  },
  customers: {
    name: 'name, customer name, customer, full name, client name, client, customers',
    phone: 'phone, phone number, phone no, mobile, mobile number, telephone, tel, gsm, whatsapp',
    creditLimit: 'credit limit, limit',
    debt: 'debt, opening debt, opening balance, balance, open balance, owes, owing, amount owed, outstanding',
  },
} as const;

export type ImportKind = keyof typeof HEADER_NAMES;
export type ImportField = { [Kind in ImportKind]: keyof (typeof HEADER_NAMES)[Kind] }[ImportKind];

/** A field's column index. `ambiguous` means that several columns fit, so the user must choose. */
export type ColumnMapping = Partial<Record<ImportField, number | 'ambiguous'>>;

export interface OutletNames {
  /** The outlet that receives the opening stock. */
  selected: string;
  others: readonly string[];
}

const KNOWN_HEADERS = new Set(
  Object.values(HEADER_NAMES).flatMap((fields) =>
    Object.values<string>(fields).flatMap((names) => names.split(', '))
  )
);

const MAX_HEADER_LENGTH = 200;
const BRACKETED_QUALIFIER = /^(.*?) ?[[(](.*)[\])]$/;
/** Some tills append the outlet's name to these without brackets. */
const APPENDED_QUALIFIER = /^(current quantity|in stock|stock alert count) (.*)$/;

interface Header {
  name: string;
  /** An outlet, a unit or a currency. */
  qualifier: string;
}

/** Splits "In stock [Ikeja]", or "Ikeja stock" if `outletName` is "ikeja", into its two parts. */
export function parseHeader(cell: Cell, outletName = ''): Header {
  const text = normalizeName(String(cell).slice(0, MAX_HEADER_LENGTH));
  const match = BRACKETED_QUALIFIER.exec(text) ?? APPENDED_QUALIFIER.exec(text);
  const hasOutletName = outletName !== '' && ` ${text} `.includes(` ${outletName} `);
  const name = match?.[1] ?? (hasOutletName ? text.replace(outletName, '') : text);
  return {
    name: name.replace(/[^a-z\d]+/g, ' ').trim(),
    qualifier: match?.[2] ?? (hasOutletName ? outletName : ''),
  };
}

export function countKnownHeaders(cells: readonly Cell[]): number {
  return cells.filter((cell) => KNOWN_HEADERS.has(parseHeader(cell).name)).length;
}

export function listFields(kind: ImportKind): ImportField[] {
  return Object.keys(HEADER_NAMES[kind]) as ImportField[];
}

export function matchColumns(
  kind: ImportKind,
  headerCells: readonly Cell[],
  outletNames: OutletNames
): ColumnMapping {
  const outletName = normalizeName(outletNames.selected);
  const otherOutletNames = new Set(outletNames.others.map(normalizeName));
  const headers = headerCells
    .map((cell, index) => ({ ...parseHeader(cell, outletName), index }))
    .filter(({ qualifier }) => !otherOutletNames.has(qualifier));

  function findColumn(headerName: string): ColumnMapping[ImportField] {
    const spellings = [headerName, headerName.replaceAll(' ', '')];
    const matches = headers.filter(({ name }) => spellings.includes(name));
    const outletMatches = matches.filter(({ qualifier }) => qualifier === outletName);
    const candidates = outletMatches.length > 0 ? outletMatches : matches;
    return candidates.length > 1 ? 'ambiguous' : candidates[0]?.index;
  }

  return Object.fromEntries(
    Object.entries<string>(HEADER_NAMES[kind]).map(([field, names]) => [
      field,
      names
        .split(', ')
        .map(findColumn)
        .find((column) => column !== undefined),
    ])
  );
}
