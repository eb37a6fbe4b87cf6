// The server's dev entry: the real server, with a mail catcher and a route that reads its codes.
import { ROLES } from '@loafbook/core/permissions';
import { signInRequestSchema } from '@loafbook/core/team/accounts';
import { buildServer } from '@loafbook/server/buildServer';
import { parseRequest } from '@loafbook/server/http/apiError';
import { createErrorLogger } from '@loafbook/server/logger';
import { createSmtpMailer } from '@loafbook/server/mail/smtpMailer';
import { openPostgresStore } from '@loafbook/server/postgres/postgresStore';
import type { Clock } from '@loafbook/server/services';
import type { Store } from '@loafbook/server/store/store';
import { pino } from 'pino';

import type { ApiServer } from '../api/accounts';
import { startMailCatcher } from '../mailCatcher';
import { getStaffEmail } from '../sample/staff';
import { CAUGHT_CODE_PATH, type CaughtCodeResponse } from '../signInPanel/caughtCodeRoute';
import { LOOPBACK_HOST } from './settings';

export interface DevServer extends ApiServer {
  close(): Promise<void>;
}

/** Every start signs in all the sample staff, and a developer switches between them often. */
function exemptSampleStaffFromRateLimits(store: Store): Store {
  const { accounts } = store;
  return {
    ...store,
    accounts: {
      ...accounts,
      async incrementCounter(key, now, expiresAt) {
        const isSampleStaff = ROLES.some((role) => key.endsWith(`:${getStaffEmail(role)}`));
        return isSampleStaff ? 1 : accounts.incrementCounter(key, now, expiresAt);
      },
    },
  };
}

/** Migrates the database and listens on `host`. The mail catcher stays on loopback. */
export async function startDevServer(
  databaseUrl: string,
  port: number,
  clock: Clock = Date,
  host = LOOPBACK_HOST
): Promise<DevServer> {
  const logger = pino({ level: 'warn' });
  const store = await openPostgresStore(databaseUrl, createErrorLogger(logger));
  const mailCatcher = await startMailCatcher();
  const app = await buildServer({
    store: exemptSampleStaffFromRateLimits(store),
    mailer: createSmtpMailer(mailCatcher.smtpUrl, 'Loafbook <no-reply@loafbook.example>'),
    clock,
    logger,
  });
  app.get(CAUGHT_CODE_PATH, async (request, reply): Promise<CaughtCodeResponse> => {
    const { email } = parseRequest(signInRequestSchema, request.query);
    reply.header('Cache-Control', 'no-store');
    return { code: mailCatcher.findSignInCode(email) ?? null };
  });

  return {
    url: await app.listen({ host, port }),
    mailCatcher,
    clock,
    async close() {
      await app.close();
      await mailCatcher.close();
      await store.close();
    },
  };
}
