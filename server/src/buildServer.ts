import fastifyCompress from '@fastify/compress';
import fastifyCors from '@fastify/cors';
import fastifyHelmet from '@fastify/helmet';
import fastifyRateLimit from '@fastify/rate-limit';
import { HOUR_MS, MINUTE_MS } from '@loafbook/core/calendar';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';

import { registerAccountRoutes } from './accounts/routes';
import { registerTeamRoutes } from './accounts/teamRoutes';
import { registerApprovalRoutes } from './approvals/routes';
import { deleteExpiredData } from './cleanup';
import { registerExportRoutes } from './exports/routes';
import { registerHistoryRoutes } from './history/routes';
import { ApiError } from './http/apiError';
import { handleError } from './http/handleError';
import { registerWebApp } from './http/webApp';
import { registerPhotoRoutes } from './photos/routes';
import { registerReportRoutes } from './reports/routes';
import { scheduleJob } from './scheduleJob';
import type { Services } from './services';
import { sendDueSummaries } from './summaries/sendDueSummaries';
import { registerSyncRoutes } from './sync/routes';

export interface ServerOptions extends Services {
  logger?: FastifyBaseLogger;
  /** The app's web build. Without it only the API is served. */
  webDirectory?: string;
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies?: string;
}

const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;
const REQUEST_UPLOAD_TIMEOUT_MS = 120_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const PREFLIGHT_MAX_AGE_SECONDS = 86_400;

async function registerPlugins(app: FastifyInstance): Promise<void> {
  await app.register(fastifyHelmet, {
    contentSecurityPolicy: {
      // TLS ends at a reverse proxy, if there is one, so requests keep the page's scheme.
      directives: { imgSrc: ["'self'", 'data:', 'blob:'], upgradeInsecureRequests: null },
    },
  });
  // Any origin is safe, because requests are authenticated by a bearer token and not by cookies.
  await app.register(fastifyCors, { maxAge: PREFLIGHT_MAX_AGE_SECONDS, exposedHeaders: ['Date'] });
  await app.register(fastifyCompress, { globalDecompression: false });
  await app.register(fastifyRateLimit, { global: false });
}

/** Without this, a keep-alive connection that was busy, or a stalled upload, delays the shutdown. */
function closeConnectionsOnShutdown(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('Connection', 'close');
  });
}

/** Builds the HTTP server. The caller starts it, and closes the store after closing it. */
export async function buildServer(options: ServerOptions): Promise<FastifyInstance> {
  const { logger, webDirectory, trustedProxies, ...services } = options;
  const app = Fastify({
    loggerInstance: logger,
    trustProxy: trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_UPLOAD_TIMEOUT_MS,
    frameworkErrors: handleError,
    // The default, an error, would let one record fail its whole push.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
  });
  app.setErrorHandler(handleError);
  closeConnectionsOnShutdown(app);
  await registerPlugins(app);
  if (webDirectory) await registerWebApp(app, webDirectory);
  app.setNotFoundHandler(({ method, url }) => {
    throw new ApiError('not_found', `No route matches ${method} ${url}`);
  });

  await app.register(async (api) => {
    api.addHook('onRequest', async (_request, reply) => {
      reply.header('Cache-Control', 'no-store');
    });
    api.get('/health', async () => {
      await services.store.checkHealth();
      return { status: 'ok' };
    });
    registerAccountRoutes(api, services);
    registerApprovalRoutes(api, services);
    registerPhotoRoutes(api, services);
    registerSyncRoutes(api, services);
    registerReportRoutes(api, services);
    registerHistoryRoutes(api, services);
    registerExportRoutes(api, services);
    registerTeamRoutes(api, services);
  });
  scheduleJob(app, {
    name: 'Deleting expired data',
    intervalMs: HOUR_MS,
    run: () => deleteExpiredData(services),
  });
  scheduleJob(app, {
    name: 'Sending daily summaries',
    intervalMs: MINUTE_MS,
    run: (context) => sendDueSummaries(services, context),
  });
  return app;
}
