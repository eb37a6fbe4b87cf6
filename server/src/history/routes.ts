import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '@loafbook/core/history/entries';
import { createFilterSchema, toConditions } from '@loafbook/core/history/filter';
import { HISTORIES, HISTORY_KINDS } from '@loafbook/core/history/kinds';
import { createCursorSchema } from '@loafbook/core/history/order';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { authorizeMember } from '../accounts/authentication';
import { parseRequest } from '../http/apiError';
import type { Services } from '../services';
import { readHistoryPage } from './readHistoryPage';

/** Bounds the cost of a page whose filter has no index and matches few rows. */
const MAX_SCANNED_ROWS = 20_000;

export function registerHistoryRoutes(app: FastifyInstance, services: Services): void {
  for (const kind of HISTORY_KINDS) {
    const filterSchema = createFilterSchema(kind);
    const pagingSchema = z.object({
      cursor: createCursorSchema(kind).optional(),
      limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
    });

    app.get(`/history/${kind}`, async (request) => {
      const context = await authorizeMember(services, request, HISTORIES[kind].permission);
      const filter = parseRequest(filterSchema, request.query);
      const { cursor, limit } = parseRequest(pagingSchema, request.query);
      const conditions = toConditions(kind, filter, context.bakery.timeZone);
      const scan = { conditions, before: cursor, limit, maxScannedRows: MAX_SCANNED_ROWS };
      return services.store.bakeries.readConsistently(context.bakery.id, (reader) =>
        readHistoryPage(reader, context, scan)
      );
    });
  }
}
