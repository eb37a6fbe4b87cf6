// Who buys wholesale. Amounts are in naira.
import { assignIds } from './entries';
import type { ProductKey } from './products';

interface CustomerDetails {
  name: string;
  phone: string;
  creditLimit: number;
  openingBalance?: number;
  dailyOrder?: Partial<Record<ProductKey, number>>;
  /** `dailyOrder` is entered as a standing order. */
  hasStandingOrder?: boolean;
  /** The customer stops buying after this many purchases. */
  maxPurchaseCount?: number;
  /** Without weekdays, a debt is never repaid. */
  repaymentWeekdays?: string[];
}

const details: Record<string, CustomerDetails> = {
  nkechi: {
    name: 'Nkechi Stores',
    phone: '0803 555 0101',
    creditLimit: 120_000,
    openingBalance: 18_000,
    dailyOrder: { agegeBread: 8, familyLoaf: 2 },
    hasStandingOrder: true,
    repaymentWeekdays: ['Monday', 'Friday'],
  },
  school: {
    name: 'Bright Future Nursery and Primary School',
    phone: '0805 555 0102',
    creditLimit: 150_000,
    dailyOrder: { agegeBread: 4, slicedBread: 3 },
    hasStandingOrder: true,
    repaymentWeekdays: ['Wednesday'],
  },
  teaStall: {
    name: 'Mallam Audu Tea Stall',
    phone: '0706 555 0103',
    creditLimit: 0,
    dailyOrder: { agegeBread: 5 },
  },
  canteen: {
    name: 'Iya Bisi Canteen',
    phone: '0812 555 0104',
    creditLimit: 30_000,
    dailyOrder: { agegeBread: 4 },
    maxPurchaseCount: 6,
  },
  caterer: {
    name: 'Golden Spoon Events',
    phone: '0909 555 0105',
    creditLimit: 50_000,
    openingBalance: 46_500,
  },
};

export const CUSTOMERS = Object.values(assignIds('customer', details));

export type SampleCustomer = (typeof CUSTOMERS)[number];
