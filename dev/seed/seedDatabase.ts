import type { ServerContext } from '@kelok/server/context';
import { hasRows } from '@kelok/server/db/hasRows';

import { seedChats } from './seedChats';
import { seedEvents } from './seedEvents';
import { seedFollows } from './seedFollows';
import { seedGarages } from './seedGarages';
import { seedGroups } from './seedGroups';
import { seedListings } from './seedListings';
import { seedNotifications } from './seedNotifications';
import { seedPosts } from './seedPosts';
import { seedReports } from './seedReports';
import { seedRiders } from './seedRiders';
import { seedRides } from './seedRides';
import { seedSafety } from './seedSafety';
import { TEST_LOGINS } from './testLogins';

/** Adds the sample community, wholly or not at all, unless a test login already exists. */
export async function seedDatabase(serverContext: ServerContext): Promise<void> {
  const emails = TEST_LOGINS.map(({ email }) => email);
  if (await hasRows(serverContext.db('users').whereIn('email', emails))) return;
  await serverContext.db.transaction(async (db) => {
    const context = { ...serverContext, db };
    const riders = await seedRiders(context);
    await seedFollows(context, riders);
    await seedGarages(context, riders);
    await seedListings(context, riders);
    await seedChats(context, riders);
    await seedRides(context, riders);
    await seedPosts(context, riders);
    await seedReports(context, riders);
    await seedGroups(context, riders);
    await seedEvents(context, riders);
    await seedSafety(context, riders);
    await seedNotifications(context, riders);
  });
}
