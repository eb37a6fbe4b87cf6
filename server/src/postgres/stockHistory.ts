// Reads what a past day's valuation needs, from totals and by index. It reads no movements.
import { addDays, type Day } from '@loafbook/core/calendar';
import type { ProductionRun } from '@loafbook/core/production/tables';
import type { DayEnd, StockHistory } from '@loafbook/core/stock/pastValuation';
import { COST_SOURCES, type CostVersion } from '@loafbook/core/stock/tables';

import type { Queryable } from './database';
import { ParameterList } from './parameterList';
import type { Tables } from './rowTables';
import { buildTotalRowsQuery } from './totalRows';

const MAX_DAY = '9999-12-31';

/** A voiding version has the item, source and time of the version that it voids. */
const VALID_VERSIONS_QUERY = `
  SELECT version.id FROM cost_version AS version
  WHERE version.bakery_id = $1 AND version.item_id = item.id AND version.source = sources.source
    AND version.voids_id IS NULL
    AND NOT EXISTS (
      SELECT FROM cost_version AS voiding
      WHERE (voiding.bakery_id, voiding.item_id, voiding.source, voiding.effective_at, voiding.voids_id)
        = ($1, version.item_id, version.source, version.effective_at, version.id))`;

/** For each item and source: the last version up to $2, and the first with a cost as a fallback. */
const COST_VERSION_IDS_QUERY = `
  SELECT candidates.id
  FROM item, unnest($3::text[]) AS sources (source), LATERAL (
    (${VALID_VERSIONS_QUERY} AND effective_at <= $2 ORDER BY effective_at DESC, sequence DESC LIMIT 1)
    UNION ALL
    (${VALID_VERSIONS_QUERY} AND version.unit_cost IS NOT NULL ORDER BY effective_at, sequence LIMIT 1)
  ) AS candidates
  WHERE item.bakery_id = $1`;

async function sumLaterTotals(
  connection: Queryable,
  bakeryId: string,
  day: Day
): Promise<StockHistory['laterTotals']> {
  if (day === MAX_DAY) return [];
  const parameters = new ParameterList(bakeryId);
  const productTotals = buildTotalRowsQuery(
    {
      kind: 'productTotal',
      from: addDays(day, 1),
      to: MAX_DAY,
      groupFields: ['itemId', 'outletId'],
    },
    parameters
  );
  return connection.query(
    `SELECT item_id AS "itemId", outlet_id AS "outletId", sum(net_qty) AS "netQty",
       sum(net_dispatched_qty) AS "netDispatchedQty", 0 AS units
     FROM stock_total WHERE bakery_id = $1 AND day > ${parameters.addValue(day)} GROUP BY 1, 2
     UNION ALL
     SELECT item_id, outlet_id, 0, 0, sum(units) FROM (${productTotals}) AS totals GROUP BY 1, 2`,
    parameters.values
  );
}

export async function readStockHistory(
  connection: Queryable,
  tables: Tables,
  bakeryId: string,
  { day, at }: DayEnd
): Promise<StockHistory> {
  const costVersions = await connection.query<{ row: CostVersion }>(
    `SELECT ${tables.costVersion.rowExpression} AS row FROM cost_version
     WHERE bakery_id = $1 AND id = ANY (ARRAY(${COST_VERSION_IDS_QUERY}))`,
    [bakeryId, at, COST_SOURCES]
  );
  const unpackedRuns = await connection.query<{ row: ProductionRun }>(
    `SELECT ${tables.productionRun.rowExpression} AS row FROM production_run
     WHERE bakery_id = $1 AND started_at <= $2
       AND (finished_at IS NULL OR finished_at > $2) AND (packed_at IS NULL OR packed_at > $2)`,
    [bakeryId, at]
  );
  return {
    laterTotals: await sumLaterTotals(connection, bakeryId, day),
    costVersions: costVersions.map(({ row }) => row),
    unpackedRuns: unpackedRuns.map(({ row }) => row),
  };
}
