export const rideQueryKeys = {
  all: ['rides'],
  history: ['rides', 'history'],
  byRider: (userId: string) => ['rides', 'byRider', userId],
  totals: (since: string) => ['rides', 'totals', since],
  detail: (rideId: string) => ['rides', 'detail', rideId],
};
