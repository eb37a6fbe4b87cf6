import { allowPermission, type TableDefinition } from '../books/tableDefinition';
import type { Instant } from '../calendar';
import type { Money } from '../money';
import { hasPermission, type Permission } from '../permissions';
import type { Quantity } from '../quantity';
import type { Margin, MarginStatus } from '../recipes/margins';

export interface AlertDetails {
  low_stock: { qty: Quantity; reorderLevel: Quantity };
  margin_drop: {
    /** Null for a product that is bought in. */
    recipeId: string | null;
    /** What rose, per purchase unit. Null if the recipe itself changed. */
    cause: { itemId: string; costBefore: Money; costAfter: Money } | null;
    priceField: 'retailPrice' | 'wholesalePrice';
    before: Margin;
    after: Margin;
  };
}

export type AlertKind = keyof AlertDetails;

export type AlertContent = {
  [Kind in AlertKind]: {
    kind: Kind;
    itemId: string;
    /** For API clients. The app words an alert from its `details`. */
    message: string;
    details: AlertDetails[Kind];
  };
}[AlertKind];

export type Alert = AlertContent & {
  id: string;
  /** The user ids of those who have read it. */
  readBy: string[];
  createdAt: Instant;
};

/** The worst status that a product has alerted for and not recovered from. Its `id` is the item's. */
interface MarginAlertState {
  id: string;
  status: MarginStatus;
}

const ALERT_PERMISSIONS: Record<AlertKind, Permission> = {
  low_stock: 'manageStock',
  margin_drop: 'readFinance',
};

const alert: TableDefinition<Alert> = {
  isAppendOnly: false,
  retention: { type: 'recent', field: 'createdAt', days: 30, maxRows: 100 },
  isVisible: (viewer, row) => hasPermission(viewer, ALERT_PERMISSIONS[row.kind]),
  personalizeRow: (viewer, row) => ({ ...row, read: row.readBy.includes(viewer.userId) }),
};

const marginAlertState: TableDefinition<MarginAlertState> = {
  isAppendOnly: false,
  retention: { type: 'all' },
  isVisible: allowPermission('readFinance'),
};

export const alertTables = { alert, marginAlertState };
