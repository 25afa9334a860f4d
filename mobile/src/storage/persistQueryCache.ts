import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, QueryClient } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import { z } from 'zod';

import type { FileStore } from '@/device/FileStore';
import { logError } from '@/lib/logError';

import { version } from '../../package.json';
import { JsonFile } from './JsonFile';

const CACHE_PATH = 'query-cache.json';
const MAX_AGE_MS = 30 * 24 * 60 * 60_000;
const MAX_PAGE_COUNT = 2;
const MAX_CHARACTER_COUNT = 1_500_000;

type StoredQuery = DehydratedState['queries'][number];

function keepFirstPages(query: StoredQuery): StoredQuery {
  const { pages, pageParams } = (query.state.data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return query;
  const data = {
    pages: pages.slice(0, MAX_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_PAGE_COUNT),
  };
  return { ...query, state: { ...query.state, data } };
}

/** Keeps the most recently updated queries that fit the size limit. */
function serializeRecentQueries(client: PersistedClient): string {
  const candidates = client.clientState.queries
    .map(keepFirstPages)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const queries: StoredQuery[] = [];
  let remainingCount = MAX_CHARACTER_COUNT;
  for (const query of candidates) {
    const characterCount = JSON.stringify(query).length;
    if (characterCount > remainingCount) continue;
    remainingCount -= characterCount;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/**
 * Restores the cache, then stores it after each change until the returned function is called.
 * A query with `meta: { isTransient: true }` is not stored.
 */
export async function persistQueryCache(
  queryClient: QueryClient,
  files: FileStore,
): Promise<() => void> {
  const file = new JsonFile(files, CACHE_PATH, z.string());
  const persister = createAsyncStoragePersister({
    key: CACHE_PATH,
    serialize: serializeRecentQueries,
    storage: {
      getItem: () => file.read(),
      setItem: (_path, text) => file.write(text),
      removeItem: () => file.delete(),
    },
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: MAX_AGE_MS,
    buster: version,
    dehydrateOptions: {
      // The default drops a query whose last refresh failed, which is when its data is needed most.
      shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient,
    },
  });
  await restoration.catch((error: unknown) => logError('query cache was unreadable', error));
  return unsubscribe;
}
