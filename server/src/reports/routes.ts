import { mergeDriverResults, sumDriverResults } from '@loafbook/core/distribution/driverReport';
import { buildProfitReport } from '@loafbook/core/finance/profitReport';
import { buildSalesReport } from '@loafbook/core/finance/salesReport';
import { TOTAL_KINDS } from '@loafbook/core/finance/totals';
import { TOTAL_DIMENSIONS, type TotalsQuery } from '@loafbook/core/finance/totalsQuery';
import { buildYieldReport, listRunYields } from '@loafbook/core/production/yieldReport';
import { daySchema, idSchema } from '@loafbook/core/schemas';
import { buildPastStockReport, getDayEnd } from '@loafbook/core/stock/pastValuation';
import { buildStockReport } from '@loafbook/core/stock/valuation';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { authorizeMember } from '../accounts/authentication';
import { queryBooks } from '../books/lazyBooks';
import { parseRequest } from '../http/apiError';
import type { Services } from '../services';
import type { MemberContext } from '../store/accountStore';
import type { BakeryReader } from '../store/bakeryStore';
import { summarizeHistory } from './summarizeHistory';

const dayRangeSchema = z
  .object({ from: daySchema, to: daySchema })
  .refine(({ from, to }) => from <= to, '"from" must not be after "to"');

const scopeSchema = dayRangeSchema.safeExtend({ outletId: idSchema.optional() });

const stockQuerySchema = z.object({ day: daySchema.optional() });

const totalsQuerySchema = scopeSchema
  .safeExtend({
    kind: z.enum(TOTAL_KINDS),
    groupFields: z
      .string()
      .default('')
      .transform((text) => [...new Set(text.split(',').filter(Boolean))]),
  })
  .refine(({ kind, groupFields }) => {
    const dimensions: readonly string[] = TOTAL_DIMENSIONS[kind];
    return groupFields.every((field) => dimensions.includes(field));
  }, '"groupFields" must list dimensions of "kind"');

type RangeReport = (
  reader: BakeryReader,
  query: unknown,
  context: MemberContext
) => Promise<object>;

const RANGE_REPORTS: Record<string, RangeReport> = {
  async totals(reader, query) {
    return { sums: await reader.sumTotals(parseRequest(totalsQuerySchema, query) as TotalsQuery) };
  },

  async profit(reader, query) {
    const range = parseRequest(dayRangeSchema, query);
    return buildProfitReport(
      await reader.sumTotals({ kind: 'dailyTotal', ...range, groupFields: [] })
    );
  },

  async sales(reader, query) {
    const range = parseRequest(dayRangeSchema, query);
    return buildSalesReport({
      daily: await reader.sumTotals({ kind: 'dailyTotal', ...range, groupFields: [] }),
      hourly: await reader.sumTotals({ kind: 'hourlyTotal', ...range, groupFields: ['hour'] }),
      products: await reader.sumTotals({ kind: 'productTotal', ...range, groupFields: ['itemId'] }),
    });
  },

  async yield(reader, query, context) {
    const scope = parseRequest(scopeSchema, query);
    const pages = await summarizeHistory(reader, context, 'productionRun', scope, listRunYields);
    return buildYieldReport(pages.flat());
  },

  async drivers(reader, query, context) {
    const scope = parseRequest(scopeSchema, query);
    const pages = await summarizeHistory(reader, context, 'trip', scope, sumDriverResults);
    return { drivers: mergeDriverResults(pages.flat()) };
  },
};

export function registerReportRoutes(app: FastifyInstance, services: Services): void {
  app.get('/reports/stock', async (request) => {
    const { day } = parseRequest(stockQuerySchema, request.query);
    // Storekeepers get no reports, but their devices cannot value materials on a past day alone.
    const permission = day ? 'manageStock' : 'readFinance';
    const { bakery, member } = await authorizeMember(services, request, permission);
    return services.store.bakeries.readConsistently(bakery.id, async (reader) => {
      if (!day) return queryBooks(reader, buildStockReport);
      const dayEnd = getDayEnd(day, bakery.timeZone);
      const history = await reader.readStockHistory(dayEnd);
      return queryBooks(reader, (books) => buildPastStockReport(books, history, dayEnd.at, member));
    });
  });

  for (const [name, buildReport] of Object.entries(RANGE_REPORTS)) {
    app.get(`/reports/${name}`, async (request) => {
      const context = await authorizeMember(services, request, 'readFinance');
      return services.store.bakeries.readConsistently(context.bakery.id, (reader) =>
        buildReport(reader, request.query, context)
      );
    });
  }
}
