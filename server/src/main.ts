// The production entry point: `npm start`.
import { existsSync } from 'node:fs';
import path from 'node:path';

import { pino } from 'pino';

import { buildServer } from './buildServer';
import { createSmtpMailer } from './mail/smtpMailer';
import { openPostgresStore } from './postgres/postgresStore';
import { runCommand, waitForShutdownSignal } from './runCommand';
import { readSettings, settingsSchema } from './settings';

const WEB_DIRECTORY = path.resolve(__dirname, '../../mobile/dist');

runCommand(async () => {
  const settings = readSettings(settingsSchema);
  const logger = pino({ level: settings.LOG_LEVEL });
  const store = await openPostgresStore(settings.DATABASE_URL, (error, message) =>
    logger.error({ err: error }, message)
  );
  const app = await buildServer({
    store,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    clock: Date,
    logger,
    webDirectory: existsSync(path.join(WEB_DIRECTORY, 'index.html')) ? WEB_DIRECTORY : undefined,
    trustedProxies: settings.TRUSTED_PROXIES,
  });
  const shutdownSignal = waitForShutdownSignal();
  await app.listen({ host: settings.HOST, port: settings.PORT });

  logger.info({ signal: await shutdownSignal }, 'Shutting down');
  await app.close();
  await store.close();
});
