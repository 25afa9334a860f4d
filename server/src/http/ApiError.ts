import type { ErrorCode } from '@kelok/core';

/** A refusal that the client receives as `{ code, message, details }`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}
