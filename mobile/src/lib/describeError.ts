import { GpxError, MAX_GPX_SIZE_MB } from '@kelok/core';

import { RequestError } from '@/api/RequestError';
import { StorageError } from '@/storage/AccountFileStore';

/** The storable form of an error: `code` selects a translation, and `details` fills it. */
export interface ErrorDescription {
  code: string;
  details: Record<string, unknown>;
}

export function describeError(error: unknown): ErrorDescription {
  if (error instanceof GpxError) {
    return { code: `gpx_${error.reason}`, details: { maxSizeMb: MAX_GPX_SIZE_MB } };
  }
  if (error instanceof RequestError) return { code: error.code, details: error.details };
  return { code: error instanceof StorageError ? 'storage_full' : 'unknown', details: {} };
}
