// The production log: JSON lines, with only the listed fields of requests and errors.
import type { FastifyRequest } from 'fastify';
import { pino, stdSerializers, type DestinationStream, type Logger } from 'pino';

import type { ErrorLogger } from './services';

const EXPORT_TICKET = /(?<=\/exports\/)[^/?]+/;

function serializeRequest({ method, url, ip }: FastifyRequest): object {
  return { method, url: url.replace(EXPORT_TICKET, 'REDACTED'), remoteAddress: ip };
}

/** A driver's other error fields can hold a whole row, such as a PIN's hash or an approval key. */
function serializeError(error: Error): object {
  const { type, code, message, stack } = stdSerializers.err(error);
  return { type, code, message, stack };
}

/** `destination` defaults to stdout. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { req: serializeRequest, err: serializeError } }, destination);
}

export function createErrorLogger(logger: Pick<Logger, 'error'>): ErrorLogger {
  return (error, message) => logger.error({ err: error }, message);
}
