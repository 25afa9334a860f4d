import type { LocationFix } from '@kelok/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { DEVICE_QUERY_OPTIONS } from '@/api/deviceQueryOptions';
import type { LocationAccess, LocationProblem } from '@/device/LocationProvider';

import { useServices } from './useAppRuntime';

const ACCESS_QUERY_KEY = ['location', 'access'];
/** Location can be switched off from the quick settings without leaving the app. */
const ACCESS_POLL_INTERVAL_MS = 3000;

interface LocationAccessState {
  access: LocationAccess;
  problem: LocationProblem | null;
  requestAccess: () => Promise<LocationAccess>;
}

export function useLocationAccess(): LocationAccessState {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const { data: access = 'undetermined' } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ACCESS_QUERY_KEY,
    queryFn: () => location.getAccess(),
    staleTime: 0,
    refetchInterval: ACCESS_POLL_INTERVAL_MS,
  });
  return {
    access,
    problem: access === 'granted' || access === 'undetermined' ? null : access,
    async requestAccess() {
      const result = await location.requestAccess();
      queryClient.setQueryData(ACCESS_QUERY_KEY, result);
      return result;
    },
  };
}

/** The cached position at once, then a fresh one. Null without access; it never prompts. */
export function useCurrentFix(): LocationFix | null {
  const { location } = useServices();
  const { access } = useLocationAccess();
  const options = {
    ...DEVICE_QUERY_OPTIONS,
    enabled: access === 'granted' || access === 'approximate',
  };
  const lastKnown = useQuery({
    ...options,
    queryKey: ['location', 'lastKnown'],
    queryFn: () => location.getLastKnownFix(),
  });
  const current = useQuery({
    ...options,
    queryKey: ['location', 'current'],
    queryFn: () => location.getCurrentFix(),
  });
  return current.data ?? lastKnown.data ?? null;
}
