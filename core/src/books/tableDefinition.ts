import { hasPermission, type Permission } from '../permissions';
import type { Member } from '../team/tables';

export type StringField<Row> = {
  [Field in keyof Row]-?: Row[Field] extends string | null ? Field : never;
}[keyof Row] &
  keyof Row &
  string;

/** A field that some roles never receive is optional in its row type. */
type RestrictedField<Row> = {
  [Field in keyof Row]-?: undefined extends Row[Field] ? Field : never;
}[keyof Row];

export interface RecentWindow<Field extends string = string> {
  /** An Instant or a Day. A row whose `field` is null is still open and always kept. */
  field: Field;
  /** Not counting today. */
  days: number;
  maxRows?: number;
}

/** Which rows a snapshot contains and a device keeps. */
export type Retention<Field extends string = string> =
  | { type: 'all' }
  | { type: 'none' }
  | ({ type: 'recent' } & RecentWindow<Field>)
  /** Rows whose parent id is null are kept within `withoutParent`, or always if it is absent. */
  | {
      type: 'withParent';
      parentKind: string;
      parentIdField: Field;
      withoutParent?: RecentWindow<Field>;
    };

export interface TableDefinition<Row> {
  /** Rows of an append-only table never change after the record that wrote them. */
  isAppendOnly: boolean;
  retention: Retention<StringField<Row>>;
  isVisible(viewer: Member, row: Row): boolean;
  /** A removal carries only an id, so by default it reaches everyone. */
  isRemovalVisible?(viewer: Member): boolean;
  getHiddenFields?(viewer: Member, row: Row): readonly RestrictedField<Row>[];
  /** Adds fields whose value depends on the viewer. They are sent but never stored. */
  personalizeRow?(viewer: Member, row: Row): Row;
}

export function allowEveryone(): boolean {
  return true;
}

export function allowPermission(permission: Permission): (viewer: Member) => boolean {
  return (viewer) => hasPermission(viewer, permission);
}

export function restrictFields<Field extends string>(
  permission: Permission,
  fields: readonly Field[]
): (viewer: Member) => readonly Field[] {
  return (viewer) => (hasPermission(viewer, permission) ? [] : fields);
}
