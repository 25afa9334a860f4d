import type { ErrorCode } from '@kelok/core';

/** `unreachable` means that no reply came from our server, so the request may have been applied. */
export type RequestErrorCode = ErrorCode | 'unreachable';

export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    message: string,
    readonly status: number | null = null,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): error is RequestError {
  return error instanceof RequestError && codes.includes(error.code);
}

/** True when the same request can succeed later: no reply, 408, 429 or 5xx. */
export function isTransientError(error: unknown): error is RequestError {
  if (!(error instanceof RequestError)) return false;
  const { status } = error;
  return status === null || status === 408 || status === 429 || status >= 500;
}

/** For an outbox write: what is gone has no screen on which the refusal could be discarded. */
export function ignoreNotFound(error: unknown): null {
  if (hasErrorCode(error, 'not_found')) return null;
  throw error;
}
