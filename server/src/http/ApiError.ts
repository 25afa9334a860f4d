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

/** Alike for a missing or invisible resource, so that a blocked rider cannot detect the block. */
export function createNotFoundError(resourceName: string, id: string | null): ApiError {
  return new ApiError('not_found', `${resourceName} ${id} does not exist or is not visible`);
}
