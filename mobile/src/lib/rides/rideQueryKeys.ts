import type { DiscoverSearch } from '@kelok/core';

export const rideQueryKeys = {
  all: ['rides'],
  history: ['rides', 'history'],
  byRider: (userId: string) => ['rides', 'byRider', userId],
  totals: ['rides', 'totals'],
  totalsSince: (since: string) => ['rides', 'totals', since],
  details: ['rides', 'detail'],
  detail: (rideId: string) => ['rides', 'detail', rideId],
  discover: (search: DiscoverSearch) => ['rides', 'discover', search],
  privacyZones: ['rides', 'privacyZones'],
};

export const routeQueryKeys = {
  list: ['routes', 'list'],
  detail: (routeId: string) => ['routes', 'detail', routeId],
  followed: ['routes', 'followed'],
};
