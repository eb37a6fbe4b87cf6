import type { TableDefinition } from '../books/tableDefinition';
import type { Instant } from '../calendar';
import { hasPermission, type Permission } from '../permissions';
import type { Quantity } from '../quantity';

export interface AlertDetails {
  low_stock: { qty: Quantity; reorderLevel: Quantity };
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

const ALERT_PERMISSIONS: Record<AlertKind, Permission> = { low_stock: 'manageStock' };

const alert: TableDefinition<Alert> = {
  isAppendOnly: false,
  retention: { type: 'recent', field: 'createdAt', days: 30, maxRows: 100 },
  isVisible: (viewer, row) => hasPermission(viewer, ALERT_PERMISSIONS[row.kind]),
  personalizeRow: (viewer, row) => ({ ...row, read: row.readBy.includes(viewer.userId) }),
};

export const alertTables = { alert };
