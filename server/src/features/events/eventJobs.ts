import type { Knex } from 'knex';

import type { JobDefinition } from '../../jobs/JobQueue';
import type { Condition } from '../visibility/visibilityConditions';
import { recoverAlertRelaysJob, relayAlertJob } from './alertRelay';
import { hasOpenState, type EventRow } from './eventQueries';
import { closeEvent, notifyParticipants } from './eventService';
import { publishToParticipants } from './participantQueries';

/** Handles each due event in a transaction of its own. `handleEvent` must leave it no longer due. */
async function processDueEvents(
  db: Knex,
  isDue: Condition,
  handleEvent: (transaction: Knex.Transaction, event: EventRow) => Promise<void>,
): Promise<void> {
  for (const id of await db('events').where(isDue).pluck<string[]>('id')) {
    await db.transaction(async (transaction) => {
      const event = await transaction<EventRow>('events')
        .where({ id })
        .where(isDue)
        .forNoKeyUpdate()
        .first();
      if (event) await handleEvent(transaction, event);
    });
  }
}

export const sendEventRemindersJob: JobDefinition = {
  name: 'send-event-reminders',
  cron: '* * * * *',
  handleJob(context) {
    const isDue: Condition = (query) => query.where('remindAt', '<=', context.clock.now());
    return processDueEvents(context.db, isDue, async (transaction, event) => {
      await transaction('events').where({ id: event.id }).update({ remindAt: null });
      await notifyParticipants(context, transaction, 'event_reminder', event);
    });
  },
};

export const endExpiredEventsJob: JobDefinition = {
  name: 'end-expired-events',
  cron: '* * * * *',
  handleJob(context) {
    const isDue: Condition = (query) =>
      query.where(hasOpenState).where('endsAt', '<=', context.clock.now());
    return processDueEvents(context.db, isDue, async (transaction, { id }) => {
      await closeEvent(context, transaction, id, 'ended');
      await publishToParticipants(context, transaction, 'event_changed', id);
    });
  },
};

export const eventJobs = [
  sendEventRemindersJob,
  endExpiredEventsJob,
  relayAlertJob,
  recoverAlertRelaysJob,
];
