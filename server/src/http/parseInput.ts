import type { z } from 'zod';

import { ApiError } from './ApiError';

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Validates untrusted `input`; the error names each invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => ({ field: path.join('.') || 'body', message }));
  throw new ApiError(
    'invalid_request',
    issues.map(({ field, message }) => `${field}: ${message}`).join('; '),
    { fields: issues.map(({ field }) => field) },
  );
}
