// The registry of module policies.
import type { Row, RowKind } from '@loafbook/core/books/tables';
import type { RecordData, RecordType } from '@loafbook/core/records/registry';

import type { ModulePolicy, RecordPolicy, RoutePolicy, RowPolicy } from '../policy';
import { accountsPolicy } from './accounts';
import { alertsPolicy } from './alerts';
import { approvalsPolicy } from './approvals';
import { cashPolicy } from './cash';
import { customersPolicy } from './customers';
import { distributionPolicy } from './distribution';
import { exportsPolicy } from './exports';
import { financePolicy } from './finance';
import { historyPolicy } from './history';
import { importsPolicy } from './imports';
import { ordersPolicy } from './orders';
import { photosPolicy } from './photos';
import { pricesPolicy } from './prices';
import { productionPolicy } from './production';
import { recipesPolicy } from './recipes';
import { reviewPolicy } from './review';
import { salesPolicy } from './sales';
import { stockPolicy } from './stock';
import { syncPolicy } from './sync';
import { teamPolicy } from './team';

export const MODULE_POLICIES = [
  accountsPolicy,
  syncPolicy,
  teamPolicy,
  approvalsPolicy,
  stockPolicy,
  photosPolicy,
  recipesPolicy,
  pricesPolicy,
  productionPolicy,
  salesPolicy,
  importsPolicy,
  customersPolicy,
  ordersPolicy,
  cashPolicy,
  distributionPolicy,
  financePolicy,
  historyPolicy,
  exportsPolicy,
  reviewPolicy,
  alertsPolicy,
];

function mergeSection(section: keyof ModulePolicy) {
  return Object.assign({}, ...MODULE_POLICIES.map((policy) => policy[section]));
}

export const ROW_POLICIES: Record<RowKind, RowPolicy<Row<RowKind>>> = mergeSection('rows');
export const RECORD_POLICIES: Record<string, RecordPolicy<RecordData<RecordType>>> = mergeSection(
  'records'
);
export const ROUTE_POLICIES: Record<string, RoutePolicy> = mergeSection('routes');
export const MARKERS: NonNullable<ModulePolicy['markers']> = mergeSection('markers');
