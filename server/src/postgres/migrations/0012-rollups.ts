// Coarser copies of the largest kinds of total. Triggers keep them equal to the daily rows.
const MONTH = "date_trunc('month', day::timestamp)::date";

/** The `day` and `outlet_id` of each level. */
const LEVELS = {
  bakeryDay: 'day, bakery_id',
  bakeryMonth: `${MONTH}, bakery_id`,
  outletMonth: `${MONTH}, outlet_id`,
};

interface Rollup {
  table: string;
  levels: (keyof typeof LEVELS)[];
  dimensions: { name: string; type: string }[];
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

function listKeyColumns({ dimensions }: Rollup): string[] {
  return ['bakery_id', 'level', 'day', 'outlet_id', ...dimensions.map(({ name }) => name)];
}

function buildUpsert(rollup: Rollup, changes: string): string {
  const { table, levels, dimensions, measures } = rollup;
  const keyColumns = listKeyColumns(rollup);
  const keyPositions = keyColumns.map((_, index) => index + 1).join();
  const values = [
    ...dimensions.map(({ name }) => name),
    'sum(sign)',
    ...measures.map((name) => `sum(sign * ${name})`),
  ];
  const targets = levels.map((level) => `('${level}', ${LEVELS[level]})`);
  const sums = ['row_count', ...measures];
  return `
    INSERT INTO ${table}_rollup AS stored
    SELECT bakery_id, target.*, ${values.join()}
    FROM (${changes}) AS changes, LATERAL (VALUES ${targets.join()}) AS target
    GROUP BY ${keyPositions} ORDER BY ${keyPositions}
    ON CONFLICT (${keyColumns.join()}) DO UPDATE
    SET ${sums.map((name) => `${name} = stored.${name} + excluded.${name}`).join()}`;
}

function buildRollup(rollup: Rollup): string {
  const { table, dimensions, measures } = rollup;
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
      ${dimensions.map(({ name, type }) => `${name} ${type} NOT NULL,`).join('')}
      -- The number of daily rows. It is zero after a rebuild has removed them all.
      row_count integer NOT NULL,
      ${measures.map((name) => `${name} bigint NOT NULL`).join()},
      PRIMARY KEY (${listKeyColumns(rollup).join()})
    );
    ${triggers.join('')}`;
}

export const rollups = [
  buildRollup({
    table: 'product_total',
    levels: ['bakeryDay', 'bakeryMonth', 'outletMonth'],
    dimensions: [{ name: 'item_id', type: 'uuid' }],
    measures: ['units', 'ordered_units', 'revenue', 'cogs'],
  }),
  buildRollup({
    table: 'hourly_total',
    levels: ['bakeryDay', 'bakeryMonth', 'outletMonth'],
    dimensions: [{ name: 'hour', type: 'smallint' }],
    measures: ['count', 'revenue'],
  }),
  buildRollup({
    table: 'daily_total',
    levels: ['bakeryDay', 'bakeryMonth'],
    dimensions: [],
    measures: [
      ...['sales', 'returns', 'cogs', 'cash', 'transfer', 'card', 'credit', 'deposits_used'],
      ...['cash_in', 'expenses', 'purchases', 'yield_loss', 'waste_loss', 'issued_loss'],
      ...['shortage_loss', 'count_loss', 'cash_loss', 'bad_debt_loss'],
    ],
  }),
].join('');
