export const rideQueryKeys = {
  all: ['rides'],
  history: ['rides', 'history'],
  totals: (since: string) => ['rides', 'totals', since],
  detail: (rideId: string) => ['rides', 'detail', rideId],
};
