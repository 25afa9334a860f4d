import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

/** One of several tabs that share a `PagedList`, so that a switch keeps its header and position. */
export interface ListTab {
  rows: { id: string; element: ReactElement }[];
  query: UseInfiniteQueryResult;
  skeleton: ReactNode;
  emptyState: ReactElement;
}
