import { ERROR_STATUSES, type ErrorResponse } from '@kelok/core';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { ApiError } from './ApiError';

/** The fields that Express and its body parser set on the errors that they raise. */
interface HttpError extends Error {
  status?: number;
  limit?: number;
}

function convertToApiError(error: HttpError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.status === 413) {
    return new ApiError('payload_too_large', `body exceeds the maximum of ${error.limit} bytes`);
  }
  if (error.status !== undefined && error.status < 500) {
    return new ApiError('invalid_request', `body or URL cannot be parsed: ${error.message}`);
  }
  return new ApiError('internal_error', 'the request failed unexpectedly');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: HttpError, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { code, message, details } = convertToApiError(error);
    if (code === 'internal_error') logger.error({ err: error }, 'request failed');
    if (details.retryAfterS) response.setHeader('Retry-After', String(details.retryAfterS));
    response.status(ERROR_STATUSES[code]).json({ code, message, details } satisfies ErrorResponse);
  };
}
