import { ERROR_STATUSES, type ErrorResponse } from '@kelok/core';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { ApiError } from './ApiError';

/** The fields that Express and its body parser set on the errors that they raise. */
interface HttpError extends Error {
  status?: number;
  /** Only the body parser sets it. */
  type?: string;
  limit?: number;
}

function getInvalidRequestPart(error: HttpError): string {
  if (error.type) return 'body';
  return error instanceof URIError ? 'path' : 'headers';
}

function convertToApiError(error: HttpError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.status === 413) {
    return new ApiError('payload_too_large', `body exceeds the maximum of ${error.limit} bytes`, {
      fields: ['body'],
    });
  }
  if (error.status !== undefined && error.status < 500) {
    const field = getInvalidRequestPart(error);
    return new ApiError('invalid_request', `${field}: ${error.message}`, { fields: [field] });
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
