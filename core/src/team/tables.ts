import { allowEveryone, restrictFields, type TableDefinition } from '../books/tableDefinition';
import { DEFAULT_TIME_ZONE, type Day, type Instant } from '../calendar';
import { ZERO_MONEY, type Currency, type Money } from '../money';
import { hasPermission, type Access } from '../permissions';

export interface Bakery {
  id: string;
  name: string;
  address: string | null;
  phone: string | null;
  currency: Currency;
  timeZone: string;
  /** A margin under this percentage raises an alert. */
  minMarginPercent?: number;
  /** A discount above this percentage needs an override. */
  maxDiscountPercent?: number;
  /** The limit of a customer whom a cashier or driver adds. */
  defaultCreditLimit?: Money;
  /** The local hour at which Owners are mailed the day's summary. Null turns the mail off. */
  summaryHour?: number | null;
  /** The day on which the mail was last turned on. No earlier day is mailed. */
  summaryStartDay?: Day | null;
  createdAt: Instant;
}

export const DEFAULT_BAKERY_SETTINGS = {
  address: null,
  phone: null,
  currency: 'NGN',
  timeZone: DEFAULT_TIME_ZONE,
  minMarginPercent: 15,
  maxDiscountPercent: 0,
  defaultCreditLimit: ZERO_MONEY,
  summaryHour: null,
  summaryStartDay: null,
} satisfies Required<Omit<Bakery, 'id' | 'name' | 'createdAt'>>;

type LimitSettings = Required<
  Pick<Bakery, 'minMarginPercent' | 'maxDiscountPercent' | 'defaultCreditLimit'>
>;

/** Falls back to the default on a device whose role does not receive the setting. */
export function getBakerySetting<Name extends keyof LimitSettings>(
  bakery: Partial<LimitSettings>,
  name: Name
): LimitSettings[Name] {
  const defaults: LimitSettings = DEFAULT_BAKERY_SETTINGS;
  return bakery[name] ?? defaults[name];
}

export const OUTLET_KINDS = ['store', 'shop', 'van'] as const;
export type OutletKind = (typeof OUTLET_KINDS)[number];

export interface Outlet {
  id: string;
  name: string;
  kind: OutletKind;
}

/** An account's membership of one bakery. Rows name their author by `userId`. */
export interface Member extends Access {
  id: string;
  userId: string;
  name: string;
  email?: string;
  active: boolean;
}

const bakery: TableDefinition<Bakery> = {
  isAppendOnly: false,
  retention: { type: 'all' },
  isVisible: allowEveryone,
  getHiddenFields: (viewer) => [
    ...restrictFields('readFinance', ['minMarginPercent', 'summaryHour', 'summaryStartDay'])(
      viewer
    ),
    ...restrictFields('sell', ['maxDiscountPercent', 'defaultCreditLimit'])(viewer),
  ],
};

const outlet: TableDefinition<Outlet> = {
  isAppendOnly: false,
  retention: { type: 'all' },
  isVisible: allowEveryone,
};

const member: TableDefinition<Member> = {
  isAppendOnly: false,
  retention: { type: 'all' },
  isVisible: allowEveryone,
  getHiddenFields: (viewer, row) =>
    viewer.id === row.id || hasPermission(viewer, 'manageTeam') ? [] : ['email'],
};

export const teamTables = { bakery, outlet, member };
