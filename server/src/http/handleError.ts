import { UnsafeIntegerError } from '@loafbook/core/arithmetic';
import { API_ERROR_STATUSES, type ApiErrorBody } from '@loafbook/core/sync/apiErrors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { StoreUnavailableError } from '../store/store';
import { ApiError } from './apiError';

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  const { statusCode = 500, message } = error;
  if (error instanceof ApiError) return error;
  if (error instanceof StoreUnavailableError) {
    return new ApiError('database_unavailable', 'The database did not answer; retry the request');
  }
  // Each day's totals are safe integers, but a report's sum over several days may not be.
  if (error instanceof UnsafeIntegerError && request.method === 'GET') {
    return new ApiError(
      'invalid_request',
      `A total over the requested range overflows: ${message}`
    );
  }
  if (statusCode === API_ERROR_STATUSES.payload_too_large) {
    const { bodyLimit } = request.routeOptions;
    return new ApiError('payload_too_large', `The request body exceeds ${bodyLimit} bytes`);
  }
  if (statusCode === API_ERROR_STATUSES.rate_limited) return new ApiError('rate_limited', message);
  if (statusCode < 500) return new ApiError('invalid_request', message);
  return new ApiError('internal_error', `Unexpected error in request ${request.id}`);
}

/** Answers every failure as `{code, message}`. Details of a server fault go only to the log. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): FastifyReply {
  const { code, message } = toApiError(error, request);
  const status = API_ERROR_STATUSES[code];
  if (status >= 500) request.log.error({ err: error }, message);
  return reply.status(status).send({ code, message } satisfies ApiErrorBody);
}
