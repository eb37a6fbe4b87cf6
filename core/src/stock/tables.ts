import { allowPermission, type TableDefinition } from '../books/tableDefinition';
import type { Instant } from '../calendar';
import type { Money } from '../money';
import { canAccessOutlet, hasPermission } from '../permissions';
import type { ItemUnits, Quantity } from '../quantity';
import type { Member } from '../team/tables';
import type { UnitCost } from '../unitCost';

export const ITEM_CATEGORIES = ['raw', 'packaging', 'finished'] as const;
export type ItemCategory = (typeof ITEM_CATEGORIES)[number];

export const COST_SOURCES = ['edit', 'receipt', 'recipe', 'run'] as const;
export type CostSource = (typeof COST_SOURCES)[number];

export interface Item extends ItemUnits {
  id: string;
  name: string;
  category: ItemCategory;
  reorderLevel: Quantity;
  photoUrl: string | null;
  archived: boolean;
  retailPrice?: Money | null;
  wholesalePrice?: Money | null;
  /** The current cost. Null means unknown, which is not the same as free. */
  unitCost?: UnitCost | null;
  /** `unitCost` rounded for display. Calculations never use it. */
  costPerPurchaseUnit?: Money | null;
  costSource?: CostSource | null;
  costEffectiveAt?: Instant | null;
  lastSupplier?: string | null;
}

export interface CostVersion {
  id: string;
  itemId: string;
  isProduct: boolean;
  unitCost: UnitCost | null;
  source: CostSource;
  /** Set on a version that only cancels another, when its receipt is undone. */
  voidsId: string | null;
  effectiveAt: Instant;
  sequence: number;
  userId: string;
}

/** The sum of an item's movements at one outlet. */
interface StockLevel {
  id: string;
  itemId: string;
  outletId: string;
  isProduct: boolean;
  qty: Quantity;
  /** The part of `qty` that shortfall adjustments added and no receipt or pack has settled. */
  shortfallQty: Quantity;
  /** Sent from here less received here. Over all outlets it adds up to the stock on the way. */
  netDispatchedQty: Quantity;
  lastMovedAt: Instant;
}

/** When an item was last counted at an outlet. Its `id` is that of the stock level. */
interface LastCount {
  id: string;
  countedAt: Instant;
}

/** Its `id` derives from the normalised name. */
interface Supplier {
  id: string;
  name: string;
}

export const MOVEMENT_TYPES = [
  'receive',
  'issue',
  'adjust',
  'waste',
  'production_use',
  'production_output',
  'sale',
  'return',
  'dispatch_out',
  'dispatch_in',
] as const;

export type MovementType = (typeof MOVEMENT_TYPES)[number];

/** Separates movements of one type that the books treat differently. */
export type MovementCause =
  | 'opening'
  | 'shortfall'
  | 'count'
  | 'count_correction'
  | 'cancelled_run'
  | 'stale'
  | 'transit'
  | 'van_shortage'
  | 'trip';

export interface Movement {
  id: string;
  itemId: string;
  outletId: string;
  isProduct: boolean;
  type: MovementType;
  cause: MovementCause | null;
  qty: Quantity;
  /** The outlet's stock of the item once this movement was posted. */
  balanceAfter: Quantity;
  unitCost?: UnitCost | null;
  /** `qty` at `unitCost`, with the sign of `qty`. */
  value?: Money;
  /** The run, sale or other record that the movement belongs to. */
  refId: string;
  reason: string | null;
  supplier: string | null;
  /** Who took an issue. */
  takenBy: string | null;
  /** The movement that this one undoes. */
  reversesId: string | null;
  userId: string;
  createdAt: Instant;
  /** The UTC date of `createdAt`, by which a rule finds the movements of a period. */
  utcDate: string;
  /** Posting order: the record's sequence, then the index within that record. */
  sequence: number;
  ordinal: number;
}

/** An adjustment, or one line of a count. It moves no stock until a Manager approves it. */
export interface AdjustmentRequest {
  id: string;
  itemId: string;
  outletId: string;
  /** The record that made it, which the lines of one count share. */
  recordId: string;
  /** The change in stock. For a count it follows movements that arrive late. */
  qty: Quantity;
  /** Null unless it is a count. */
  countedQty: Quantity | null;
  reason: string | null;
  status: 'pending' | 'approved' | 'declined';
  userId: string;
  createdAt: Instant;
  decidedBy: string | null;
  decidedAt: Instant | null;
}

export function isDispatchMovement({ type }: Pick<Movement, 'type'>): boolean {
  return type === 'dispatch_out' || type === 'dispatch_in';
}

export function isProduct(item: Pick<Item, 'category'>): boolean {
  return item.category === 'finished';
}

/** Storekeepers see what materials cost to buy, but not what products cost to make. */
export function canSeeCost(viewer: Member, isProductCost: boolean): boolean {
  return hasPermission(viewer, isProductCost ? 'readFinance' : 'manageStock');
}

const COST_FIELDS = ['unitCost', 'costPerPurchaseUnit', 'costSource', 'costEffectiveAt'] as const;
export const PRICE_FIELDS = ['retailPrice', 'wholesalePrice'] as const;

const item: TableDefinition<Item> = {
  isAppendOnly: false,
  retention: { type: 'all' },
  isVisible: (viewer, row) => isProduct(row) || hasPermission(viewer, 'readAllStock'),
  getHiddenFields: (viewer, row) => [
    ...(canSeeCost(viewer, isProduct(row)) ? [] : COST_FIELDS),
    ...(hasPermission(viewer, 'sell') ? [] : PRICE_FIELDS),
    ...(hasPermission(viewer, 'manageStock') ? [] : (['lastSupplier'] as const)),
  ],
};

const costVersion: TableDefinition<CostVersion> = {
  isAppendOnly: true,
  retention: { type: 'recent', field: 'effectiveAt', days: 90, maxRows: 300 },
  isVisible: (viewer, row) => canSeeCost(viewer, row.isProduct),
};

const stockLevel: TableDefinition<StockLevel> = {
  isAppendOnly: false,
  retention: { type: 'all' },
  isVisible: (viewer, row) =>
    row.isProduct ? canAccessOutlet(viewer, row.outletId) : hasPermission(viewer, 'readAllStock'),
};

const movement: TableDefinition<Movement> = {
  isAppendOnly: true,
  retention: { type: 'recent', field: 'createdAt', days: 30, maxRows: 150 },
  // A run's inputs together with its outputs would reveal the recipe.
  isVisible: (viewer, row) =>
    hasPermission(viewer, 'manageStock') &&
    (row.type !== 'production_output' || hasPermission(viewer, 'readRecipes')),
  getHiddenFields: (viewer, row) => {
    const isOwnReceipt = row.type === 'receive' && row.userId === viewer.userId;
    return isOwnReceipt || canSeeCost(viewer, row.isProduct) ? [] : ['unitCost', 'value'];
  },
};

const adjustmentRequest: TableDefinition<AdjustmentRequest> = {
  isAppendOnly: false,
  retention: { type: 'recent', field: 'decidedAt', days: 7, maxRows: 100 },
  isVisible: allowPermission('manageStock'),
};

const storeMasterTable = {
  isAppendOnly: false,
  retention: { type: 'all' },
  isVisible: allowPermission('manageStock'),
} as const;

const lastCount: TableDefinition<LastCount> = storeMasterTable;
const supplier: TableDefinition<Supplier> = storeMasterTable;

export const stockTables = {
  item,
  costVersion,
  stockLevel,
  movement,
  adjustmentRequest,
  lastCount,
  supplier,
};
