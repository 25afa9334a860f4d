import { rideQueryKeys } from '@/lib/rides/rideQueryKeys';

export const riderQueryKeys = {
  /** Every query under this key holds pages of `ListedRider`. */
  lists: ['riders', 'list'],
  search: (text: string) => ['riders', 'list', 'search', text],
  suggested: ['riders', 'list', 'suggested'],
  followers: (userId: string) => ['riders', 'list', 'followers', userId],
  following: (userId: string) => ['riders', 'list', 'following', userId],
  requests: ['riders', 'list', 'requests'],
  blocked: ['riders', 'list', 'blocked'],
  // These are under the key of rides, because every change to a ride can change their figures.
  profiles: [...rideQueryKeys.all, 'profile'],
  profile: (userId: string) => [...rideQueryKeys.all, 'profile', userId],
  monthlyTotals: (userId: string) => [...rideQueryKeys.all, 'monthlyTotals', userId],
};
