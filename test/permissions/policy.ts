// The expected access of each role. It never reads core's permission table, which it checks.
import type { Row, RowKind } from '@loafbook/core/books/tables';
import type { Role } from '@loafbook/core/permissions';
import type { RecordData, RecordType } from '@loafbook/core/records/registry';

import type { Actor, BaseBakery } from './baseBakery';

export const OWNER: Role[] = ['owner'];
export const MANAGERS: Role[] = ['owner', 'manager'];
export const STORE_STAFF: Role[] = [...MANAGERS, 'storekeeper'];
export const PRODUCTION_STAFF: Role[] = [...MANAGERS, 'production'];
export const COUNTER_STAFF: Role[] = [...MANAGERS, 'cashier'];
export const SELLERS: Role[] = [...COUNTER_STAFF, 'driver'];
export const ALL_ROLES: Role[] = [...SELLERS, 'storekeeper', 'production'];

/** A list of roles, or a function that chooses the list for one row and viewer. */
export type Audience<Subject> = Role[] | ((row: Subject, viewer: Actor) => Role[]);

export interface RowPolicy<Subject> {
  roles: Audience<Subject>;
  /** Space-separated names of the fields that everyone in `roles` receives. */
  fields: string;
  /** Maps space-separated field names to the narrower audience that receives them. */
  restrictedFields?: Record<string, Audience<Subject>>;
  /** The fields that are computed for each viewer and never stored. */
  getViewerFields?(row: Subject, viewer: Actor): object;
}

export interface RecordPolicy<Data> {
  roles: Role[];
  /** Builds valid data for `author`, after saving any record that it depends on. */
  buildData(bakery: BaseBakery, author: Actor): Data | Promise<Data>;
}

export interface RoutePolicy {
  /** `anyAccount` marks a route that belongs to no bakery. */
  roles: Role[] | 'anyAccount';
  /** Sends a valid request as `actor`, and returns the response body. */
  sendRequest(actor: Actor, bakery: BaseBakery): Promise<unknown>;
}

export interface ModulePolicy {
  rows?: { [Kind in RowKind]?: RowPolicy<Row<Kind>> };
  /** A type whose roles depend on its data has further keys, such as "item.save (price)". */
  records?: {
    [Type in RecordType as Type | `${Type} (${string})`]?: RecordPolicy<RecordData<Type>>;
  };
  /** Keys are a method and a path as registered, such as "GET /sync". */
  routes?: Record<string, RoutePolicy>;
  /** Values in the bakery that no response to another role may contain, in any field. */
  markers?: Record<string, { value: string | number; roles: Role[] }>;
  /** Writes the rows that the examples in `records` do not. */
  writeExtraRows?(bakery: BaseBakery): Promise<unknown>;
}
