import type { NotificationType } from '@kelok/core';
import type { ServerContext } from '@kelok/server/context';
import { notifyRiders } from '@kelok/server/features/notifications/notificationService';
import { subDays, subHours } from 'date-fns';

import { createPastContext } from './createPastContext';
import type { SeededRiders, SeededUsername } from './seedRiders';

const MAX_UNREAD_AGE_HOURS = 3;

const FOLLOW_EVENTS: [
  NotificationType,
  actor: SeededUsername,
  recipient: SeededUsername,
  ageHours: number,
][] = [
  ['follow', 'sari_vespa', 'an_tren_deo', 1],
  ['follow', 'budi_minang', 'an_tren_deo', 52],
  ['follow', 'ploy_cnx', 'linh_danang', 7],
  ['follow_accepted', 'sari_vespa', 'linh_danang', 30],
  ['follow_request', 'jun_rizal', 'sari_vespa', 1],
  ['follow_request', 'aina_kl', 'sari_vespa', 20],
];

/** Runs last: the other seeds notify through their services, and this marks the older ones read. */
export async function seedNotifications(
  context: ServerContext,
  riders: SeededRiders,
): Promise<void> {
  for (const [type, actor, recipient, ageHours] of FOLLOW_EVENTS) {
    const actorId = riders[actor].id;
    await notifyRiders(createPastContext(context, ageHours), context.db, {
      type,
      actorId,
      refId: actorId,
      recipientIds: [riders[recipient].id],
    });
  }
  // The seeded rides are days old, but their achievements were awarded at the upload just now.
  await context
    .db('notifications')
    .where({ type: 'achievement' })
    .update({ createdAt: subDays(context.clock.now(), 2) });
  await context
    .db('notifications')
    .where('createdAt', '<', subHours(context.clock.now(), MAX_UNREAD_AGE_HOURS))
    .update({ read: true });
}
