// The real server on PostgreSQL, with its error log kept for assertions.
import { createLogger } from '@loafbook/server/logger';

import type { BaseBakery } from '../permissions/baseBakery';
import { startTestServer, type PostgresTestServer } from '../support/testServer';

export type FuzzServer = Awaited<ReturnType<typeof startFuzzServer>>;

export async function startFuzzServer(webDirectory?: string) {
  const errorLines: string[] = [];
  const server: PostgresTestServer = await startTestServer({
    webDirectory,
    logger: createLogger('error', { write: (line) => errorLines.push(line) }),
    // An SMTP exchange would take most of the time of creating a bakery.
    mailer: { sendMail: async (mail) => void server.mailCatcher.messages.push(mail) },
  });
  return {
    ...server,
    /** Returns the errors logged since the last call, such as a 500 or an exception in a rule. */
    takeLoggedErrors: () => errorLines.splice(0),
  };
}

/** Lists ids that exist, to use where a row of another kind is expected. */
export function listKnownIds(bakery: BaseBakery) {
  const { outletId, otherOutletId, flourId, loafId, recipeId, actors } = bakery;
  const { memberId, userId } = actors.driver.client.identity;
  return [outletId, otherOutletId, flourId, loafId, recipeId, memberId, userId];
}
