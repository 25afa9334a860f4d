import type { Ride, RideUpload } from '@kelok/core';
import type { ServerContext } from '@kelok/server/context';
import { createRide } from '@kelok/server/features/rides/rideService';

import { createRideUpload } from './rides';
import type { TestUser } from './users';

/** Returns the stored ride as its owner gets it. */
export function createPublicRide(
  context: ServerContext,
  owner: TestUser,
  overrides: Partial<RideUpload> = {},
): Promise<Ride> {
  return createRide(context, owner, createRideUpload({ visibility: 'public', ...overrides }));
}
