import { describeSchemaError } from '@loafbook/core/schemas';
import type { ApiErrorCode } from '@loafbook/core/sync/apiErrors';
import type { z } from 'zod';

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    options?: ErrorOptions
  ) {
    super(message, options);
  }
}

export function parseRequest<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError('invalid_request', describeSchemaError(result.error));
  return result.data;
}
