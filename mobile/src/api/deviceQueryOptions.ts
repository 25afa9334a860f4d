/** Spread into a query that reads the phone and not the server: it runs offline and is not stored. */
export const DEVICE_QUERY_OPTIONS = {
  networkMode: 'always',
  gcTime: 0,
  meta: { isTransient: true },
} as const;
