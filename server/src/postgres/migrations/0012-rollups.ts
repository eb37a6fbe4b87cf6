// Coarser copies of the two largest kinds of total. Triggers keep them equal to the daily rows.
interface Rollup {
  table: string;
  dimension: string;
  dimensionType: string;
  measures: string[];
}

const ADDED_ROWS = 'SELECT *, 1 AS sign FROM new_rows';
const REMOVED_ROWS = 'SELECT *, -1 AS sign FROM old_rows';

/** A trigger with transition tables can have only one event. */
const TRIGGERS = [
  { event: 'insert', transitionTables: 'NEW TABLE new_rows', changes: ADDED_ROWS },
  { event: 'delete', transitionTables: 'OLD TABLE old_rows', changes: REMOVED_ROWS },
  {
    event: 'update',
    transitionTables: 'NEW TABLE new_rows OLD TABLE old_rows',
    changes: `${ADDED_ROWS} UNION ALL ${REMOVED_ROWS}`,
  },
];

function buildUpsert({ table, dimension, measures }: Rollup, changes: string): string {
  const sums = ['row_count', ...measures];
  return `
    INSERT INTO ${table}_rollup AS stored
    SELECT bakery_id, target.*, ${dimension}, sum(sign),
      ${measures.map((name) => `sum(sign * ${name})`).join()}
    FROM (${changes}) AS changes, LATERAL (VALUES
      ('bakeryDay', day, bakery_id),
      ('bakeryMonth', date_trunc('month', day::timestamp)::date, bakery_id),
      ('outletMonth', date_trunc('month', day::timestamp)::date, outlet_id)
    ) AS target
    GROUP BY 1, 2, 3, 4, 5 ORDER BY 1, 2, 3, 4, 5
    ON CONFLICT (bakery_id, level, day, outlet_id, ${dimension}) DO UPDATE
    SET ${sums.map((name) => `${name} = stored.${name} + excluded.${name}`).join()}`;
}

function buildRollup(rollup: Rollup): string {
  const { table, dimension, dimensionType, measures } = rollup;
  const triggers = TRIGGERS.map(
    ({ event, transitionTables, changes }) => `
      CREATE FUNCTION roll_up_${table}_${event}() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        IF EXISTS (${changes}) THEN ${buildUpsert(rollup, changes)}; END IF;
        RETURN NULL;
      END $$;
      CREATE TRIGGER roll_up_${event} AFTER ${event} ON ${table} REFERENCING ${transitionTables}
      FOR EACH STATEMENT EXECUTE FUNCTION roll_up_${table}_${event}();`
  );
  return `
    CREATE TABLE ${table}_rollup (
      bakery_id uuid NOT NULL,
      level text COLLATE "C" NOT NULL,
      -- The first day of the period.
      day date NOT NULL,
      -- The bakery's id at the levels that cover all outlets.
      outlet_id uuid NOT NULL,
      ${dimension} ${dimensionType} NOT NULL,
      -- The number of daily rows. It is zero after a rebuild has removed them all.
      row_count integer NOT NULL,
      ${measures.map((name) => `${name} bigint NOT NULL`).join()},
      PRIMARY KEY (bakery_id, level, day, outlet_id, ${dimension})
    );
    ${triggers.join('')}`;
}

export const rollups = [
  buildRollup({
    table: 'product_total',
    dimension: 'item_id',
    dimensionType: 'uuid',
    measures: ['units', 'ordered_units', 'revenue', 'cogs'],
  }),
  buildRollup({
    table: 'hourly_total',
    dimension: 'hour',
    dimensionType: 'smallint',
    measures: ['count', 'revenue'],
  }),
].join('');
