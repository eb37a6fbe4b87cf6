import type { TableDefinition } from '../books/tableDefinition';
import type { Day, Instant } from '../calendar';
import type { Money } from '../money';
import { canAccessOutlet, hasPermission } from '../permissions';
import type { SellingMode } from '../sales/products';

export interface OrderLine {
  itemId: string;
  units: number;
  /** The agreed price, which later price changes do not affect. */
  unitPrice: Money;
}

/** A single or a standing order. Its `id` is that of the record that placed it. */
export interface CustomerOrder {
  id: string;
  /** A standing order stays open until it is cancelled. */
  status: 'open' | 'collected' | 'cancelled';
  outletId: string;
  customerId: string;
  /** The price list that the agreed prices are compared with. */
  mode: SellingMode;
  lines: OrderLine[];
  /** For a standing order, the day on which it starts. */
  dueDay: Day;
  /** HH:mm in the bakery's time zone. */
  dueTime: string | null;
  note: string | null;
  /** The ISO weekdays of a standing order, Monday being 1. Empty for a single order. */
  weekdays: number[];
  isPaused: boolean;
  skippedDays: Day[];
  collectedDays: Day[];
  /** Deposits taken, less those used, refunded and kept. */
  depositHeld: Money;
  /** The latest collection. */
  saleId: string | null;
  userId: string;
  createdAt: Instant;
  /** Null while the order is open or holds a deposit. */
  settledAt: Instant | null;
}

const customerOrder: TableDefinition<CustomerOrder> = {
  isAppendOnly: false,
  retention: { type: 'recent', field: 'settledAt', days: 30, maxRows: 200 },
  isVisible: (viewer, row) =>
    hasPermission(viewer, 'sellAtCounter') && canAccessOutlet(viewer, row.outletId),
};

export const orderTables = { customerOrder };
