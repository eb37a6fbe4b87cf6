// Selects the fewest stored rows that add up to a range of totals.
import { countDays, type DayRange } from '@loafbook/core/calendar';
import { TOTAL_MEASURES, type TotalKind } from '@loafbook/core/finance/tables';

import type { ParameterList } from './parameterList';
import { toIdentifier } from './rowTables';

const OUTLET_ROLLUP_KINDS: readonly TotalKind[] = ['productTotal', 'hourlyTotal'];
const BAKERY_ROLLUP_KINDS: readonly TotalKind[] = [...OUTLET_ROLLUP_KINDS, 'dailyTotal'];
const MIN_DAYS_FOR_MONTH_ROLLUP = 28;

interface TotalRowsQuery extends DayRange {
  kind: TotalKind;
  outletId?: string;
  groupFields: readonly string[];
}

/** A future day rounds up, because the rest of its month has no rows to subtract. */
function buildNearestMonthStart(day: string): string {
  const shift = `CASE WHEN ${day} >= current_date THEN interval '1 month' ELSE '15 days' END`;
  return `date_trunc('month', ${day} + ${shift})::date`;
}

/**
 * Returns a query for `groupFields`, the measures and `row_count`, for the caller to group and sum.
 * A long range reads whole months from the rollup, then adds or subtracts the days at each end.
 */
export function buildTotalRowsQuery(query: TotalRowsQuery, parameters: ParameterList): string {
  const { kind, outletId, groupFields } = query;
  const from = `${parameters.addValue(query.from)}::date`;
  const end = `(${parameters.addValue(query.to)}::date + 1)`;
  const outletCondition = outletId ? `AND outlet_id = ${parameters.addValue(outletId)}` : '';

  function selectRows(level: string | null, firstDay: string, endDay: string, sign = ''): string {
    const columns = [
      ...groupFields.map(toIdentifier),
      ...TOTAL_MEASURES[kind].map(toIdentifier).map((name) => `${sign}${name} AS ${name}`),
      `${sign}${level ? 'row_count' : '1'} AS row_count`,
    ];
    return `
      SELECT ${columns.join(', ')} FROM ${toIdentifier(level ? `${kind}Rollup` : kind)}
      WHERE bakery_id = $1 ${level ? `AND level = '${level}'` : ''}
        AND day >= ${firstDay} AND day < ${endDay} ${outletCondition}`;
  }

  const needsOutlets = Boolean(outletId) || groupFields.includes('outletId');
  const rollupKinds = needsOutlets ? OUTLET_ROLLUP_KINDS : BAKERY_ROLLUP_KINDS;
  if (!rollupKinds.includes(kind)) return selectRows(null, from, end);

  const dayLevel = needsOutlets ? null : 'bakeryDay';
  if (groupFields.includes('day') || countDays(query) < MIN_DAYS_FOR_MONTH_ROLLUP) {
    return selectRows(dayLevel, from, end);
  }

  const monthsStart = buildNearestMonthStart(from);
  const monthsEnd = buildNearestMonthStart(end);
  return [
    selectRows(needsOutlets ? 'outletMonth' : 'bakeryMonth', monthsStart, monthsEnd),
    selectRows(dayLevel, from, monthsStart),
    selectRows(dayLevel, monthsStart, from, '-'),
    selectRows(dayLevel, monthsEnd, end),
    selectRows(dayLevel, end, monthsEnd, '-'),
  ].join(' UNION ALL ');
}
