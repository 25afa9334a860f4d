import type { ServerContext } from '../../context';
import { protectPosition } from '../rides/liveZones';
import { findTrackedRide } from './trackedRideQueries';

/** Must precede the clearing of a link's `arrivedAt`, after which its page shows positions again. */
export async function protectArrivalPosition(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const lastPosition = (await findTrackedRide(context.db, userId))?.trail.at(-1);
  if (lastPosition) await protectPosition(context, userId, lastPosition);
}
