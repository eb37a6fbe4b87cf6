// The registry of row kinds.
import { alertTables } from '../alerts/tables';
import { cashTables } from '../cash/tables';
import { customerTables } from '../customers/tables';
import { distributionTables } from '../distribution/tables';
import { financeTables } from '../finance/tables';
import { orderTables } from '../orders/tables';
import { photoTables } from '../photos/tables';
import { productionTables } from '../production/tables';
import { recipeTables } from '../recipes/tables';
import { reviewTables } from '../review/tables';
import { salesTables } from '../sales/tables';
import { stockTables } from '../stock/tables';
import { teamTables } from '../team/tables';
import type { TableDefinition } from './tableDefinition';

const definitions = {
  ...teamTables,
  ...stockTables,
  ...photoTables,
  ...recipeTables,
  ...productionTables,
  ...salesTables,
  ...customerTables,
  ...orderTables,
  ...cashTables,
  ...distributionTables,
  ...financeTables,
  ...reviewTables,
  ...alertTables,
};

export type RowKind = keyof typeof definitions;

type RowTypes = {
  [Kind in RowKind]: (typeof definitions)[Kind] extends TableDefinition<infer Type> ? Type : never;
};

export type Row<Kind extends RowKind> = RowTypes[Kind] & { id: string };

export const TABLES: { [Kind in RowKind]: TableDefinition<Row<Kind>> } = definitions;

export const ROW_KINDS = Object.keys(TABLES) as RowKind[];

/** The new state of one row. A null `row` is a removal. */
export type RowChange<Kind extends RowKind = RowKind> = {
  [EachKind in Kind]: { kind: EachKind; id: string; row: Row<EachKind> | null };
}[Kind];
