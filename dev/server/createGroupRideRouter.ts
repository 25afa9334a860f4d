import { randomInt } from 'node:crypto';

import type { ServerContext } from '@kelok/server/context';
import { json, Router } from 'express';

import { createLiveRide } from '../seed/factories/events';
import { createGroup } from '../seed/factories/groups';
import { createUser } from '../seed/factories/users';
import type { SimulatedRide } from './simulatedRide';

const RIDER_NAMES = ['bao', 'mai', 'khoa', 'thu'];

/** Starts a ride of new riders, with `userId` as its admin, and returns their session tokens. */
export function createGroupRideRouter(context: ServerContext): Router {
  return Router().post('/dev/group-rides', json(), async (request, response) => {
    const admin = { id: (request.body as { userId: string }).userId };
    const riders = await Promise.all(
      RIDER_NAMES.map((name) =>
        createUser(context, { username: `${name}_${randomInt(1000, 10_000)}` }),
      ),
    );
    const group = await createGroup(context, admin, {
      name: 'Simulated riders',
      locationText: 'Da Nang',
      visibility: 'private',
      members: riders,
    });
    const { id } = await createLiveRide(context, admin, {
      groupId: group.id,
      participants: riders,
    });
    response.json({
      eventId: id,
      riders: riders.map(({ username, token }) => ({ username: username ?? '', token })),
    } satisfies SimulatedRide);
  });
}
