// Serves the app's web build from the same origin as the API.
import fastifyStatic from '@fastify/static';
import { FILE_OR_HEALTH_URL } from '@loafbook/core/sync/pageUrls';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Expo puts a content hash in the name of every file under these paths. */
const HASHED_FILE_URL = /^\/(_expo\/static|assets)\//;

/**
 * A page and an API route may share an address, such as /reports/profit. Only a browser's
 * navigation asks for HTML and has no token.
 */
function isPageLoad({ method, headers, url }: FastifyRequest): boolean {
  const acceptsHtml = headers.accept?.includes('text/html') ?? false;
  return method === 'GET' && acceptsHtml && !headers.authorization && !FILE_OR_HEALTH_URL.test(url);
}

export async function registerWebApp(app: FastifyInstance, webDirectory: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: webDirectory,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply) {
      const { request } = reply;
      const isImmutable = HASHED_FILE_URL.test(request.url) && !isPageLoad(request);
      reply.header('Cache-Control', isImmutable ? 'max-age=31536000, immutable' : 'no-cache');
    },
  });
  app.addHook('onRequest', (request, reply, done) => {
    if (isPageLoad(request)) reply.header('Vary', 'Accept').sendFile('index.html');
    else done();
  });
}
