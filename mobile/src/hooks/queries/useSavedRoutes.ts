import { decodeRideTrack, type LatLng } from '@kelok/core';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { DEVICE_QUERY_OPTIONS } from '@/api/deviceQueryOptions';
import { useAccountRuntime } from '@/hooks/useAccount';
import { routeQueryKeys } from '@/lib/rides/rideQueryKeys';
import type { SavedRoute, SavedRouteSummary } from '@/lib/rides/savedRoute';
import type { RouteStorage } from '@/storage/RouteStorage';

export function useSavedRoutesQuery(): UseQueryResult<SavedRouteSummary[]> {
  const { routes } = useAccountRuntime();
  return useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: routeQueryKeys.list,
    queryFn: () => routes.listRoutes(),
  });
}

/** The data is null when the route is not saved. */
export function useSavedRouteQuery(routeId: string): UseQueryResult<SavedRoute | null> {
  const { routes } = useAccountRuntime();
  return useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: routeQueryKeys.detail(routeId),
    queryFn: () => routes.readRoute(routeId),
  });
}

interface FollowedRoute {
  title: string;
  segments: LatLng[][];
}

/** As a `select`, it runs once per route and not on each of the recorder's renders. */
function decodeFollowedRoute(route: SavedRoute | null): FollowedRoute | null {
  return route && { title: route.title, segments: decodeRideTrack(route) };
}

export function useFollowedRoute(): FollowedRoute | null {
  const { routes } = useAccountRuntime();
  const { data = null } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: routeQueryKeys.followed,
    queryFn: () => routes.readFollowedRoute(),
    select: decodeFollowedRoute,
  });
  return data;
}

function useRouteMutation<Input>(
  queryKey: readonly string[],
  write: (routes: RouteStorage, input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const { routes, queryClient } = useAccountRuntime();
  return useMutation({
    mutationFn: (input) => write(routes, input),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
}

export function useSaveRouteMutation(): UseMutationResult<unknown, Error, SavedRoute> {
  return useRouteMutation(routeQueryKeys.list, (routes, route) => routes.saveRoute(route));
}

export function useDeleteRouteMutation(): UseMutationResult<unknown, Error, string> {
  return useRouteMutation(routeQueryKeys.list, (routes, routeId) => routes.deleteRoute(routeId));
}

/** Null stops following. */
export function useFollowRouteMutation(): UseMutationResult<unknown, Error, SavedRoute | null> {
  return useRouteMutation(routeQueryKeys.followed, (routes, route) =>
    routes.writeFollowedRoute(route),
  );
}
