// Selects the fewest stored rows that add up to a range of totals.
import type { DayRange } from '@loafbook/core/calendar';
import { TOTAL_MEASURES, type TotalKind } from '@loafbook/core/finance/tables';

import type { ParameterList } from './parameterList';
import { toIdentifier } from './rowTables';

const ROLLUP_KINDS: readonly TotalKind[] = ['productTotal', 'hourlyTotal'];

interface TotalRowsQuery extends DayRange {
  kind: TotalKind;
  outletId?: string;
  groupFields: readonly string[];
}

/**
 * Returns a query for `groupFields` and the measures, for the caller to group and sum. A kind that
 * has a rollup reads its whole months from there, and single days only at the ends of the range.
 */
export function buildTotalRowsQuery(query: TotalRowsQuery, parameters: ParameterList): string {
  const { kind, outletId, groupFields } = query;
  const from = `${parameters.addValue(query.from)}::date`;
  const end = `(${parameters.addValue(query.to)}::date + 1)`;
  const outletCondition = outletId ? `AND outlet_id = ${parameters.addValue(outletId)}` : '';
  const columns = [...groupFields, ...TOTAL_MEASURES[kind]].map(toIdentifier).join(', ');

  const selectRows = (level: string | null, firstDay: string, endDay: string): string => `
    SELECT ${columns} FROM ${toIdentifier(level ? `${kind}Rollup` : kind)}
    WHERE bakery_id = $1 ${level ? `AND level = '${level}' AND row_count > 0` : ''}
      AND day >= ${firstDay} AND day < ${endDay} ${outletCondition}`;
  if (!ROLLUP_KINDS.includes(kind) || groupFields.includes('day')) {
    return selectRows(null, from, end);
  }

  const needsOutlets = Boolean(outletId) || groupFields.includes('outletId');
  const dayLevel = needsOutlets ? null : 'bakeryDay';
  const monthsStart = `date_trunc('month', ${from} - 1 + interval '1 month')::date`;
  const monthsEnd = `date_trunc('month', ${end}::timestamp)::date`;
  return [
    selectRows(dayLevel, from, `least(${monthsStart}, ${end})`),
    selectRows(needsOutlets ? 'outletMonth' : 'bakeryMonth', monthsStart, monthsEnd),
    selectRows(dayLevel, `greatest(${monthsStart}, ${monthsEnd})`, end),
  ].join(' UNION ALL ');
}
