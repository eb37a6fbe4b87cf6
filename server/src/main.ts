// The production entry point: `npm start`.
import { existsSync } from 'node:fs';
import path from 'node:path';

import { buildServer } from './buildServer';
import { createErrorLogger, createLogger } from './logger';
import { createSmtpMailer } from './mail/smtpMailer';
import { openPostgresStore } from './postgres/postgresStore';
import { runCommand, waitForShutdownSignal } from './runCommand';
import { readSettings, settingsSchema } from './settings';

const WEB_DIRECTORY = path.resolve(__dirname, '../../mobile/dist');

runCommand(async () => {
  const settings = readSettings(settingsSchema);
  const logger = createLogger(settings.LOG_LEVEL);
  const hasWebBuild = existsSync(path.join(WEB_DIRECTORY, 'index.html'));
  if (!hasWebBuild) logger.warn(`${WEB_DIRECTORY} has no web build, so only the API is served`);

  const store = await openPostgresStore(settings.DATABASE_URL, createErrorLogger(logger));
  const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  // Not fatal, because signed-in devices need no mail.
  mailer.verifyConnection().catch((error: unknown) => {
    logger.warn({ err: error }, 'Connecting to SMTP_URL failed, so sign-in codes cannot be sent');
  });
  const app = await buildServer({
    store,
    mailer,
    clock: Date,
    logger,
    webDirectory: hasWebBuild ? WEB_DIRECTORY : undefined,
    trustedProxies: settings.TRUSTED_PROXIES,
  });
  const shutdownSignal = waitForShutdownSignal();
  await app.listen({ host: settings.HOST, port: settings.PORT });

  logger.info({ signal: await shutdownSignal }, 'Shutting down');
  await app.close();
  await store.close();
});
