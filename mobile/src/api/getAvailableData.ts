import type { UseQueryResult } from '@tanstack/react-query';

import { hasErrorCode } from './RequestError';

/** The cache keeps its copy of content that has since been deleted or hidden; this leaves it out. */
export function getAvailableData<Data>({ data, error }: UseQueryResult<Data>): Data | undefined {
  return hasErrorCode(error, 'not_found') ? undefined : data;
}
