import type { EventSummary, GroupEvent } from '@kelok/core';

import { selectEntries, type OutboxEntry } from '@/lib/outbox/outboxEntry';

import {
  createEventOperation,
  setEventStateOperation,
  setParticipationOperation,
  updateEventOperation,
} from './eventOperations';

/** Returns the new events that are still in the outbox. */
export function listPendingEvents(entries: readonly OutboxEntry[]): GroupEvent[] {
  return selectEntries(entries, createEventOperation).map(
    ({ payload: { eventId, fields, ...group } }) => ({
      id: eventId,
      ...group,
      ...fields,
      state: 'planned',
      viewerRole: 'admin',
      isParticipant: true,
      isSharing: false,
      participantCount: 1,
      participants: [],
    }),
  );
}

/** Applies the unsent writes to `event`. A write that the server refused is rolled back. */
export function applyPendingEventChanges<Event extends EventSummary>(
  event: Event,
  allEntries: readonly OutboxEntry[],
): Event {
  const entries = allEntries.filter(
    ({ resourceId, failure }) => resourceId === event.id && !failure,
  );
  if (entries.length === 0) return event;

  const { isParticipant } =
    selectEntries(entries, setParticipationOperation).at(-1)?.payload ?? event;
  const { state } = selectEntries(entries, setEventStateOperation).at(-1)?.payload ?? event;
  return {
    ...event,
    ...selectEntries(entries, updateEventOperation).at(-1)?.payload.fields,
    // A ride is not live until the server says so, because no position can be shared before that.
    state: state === 'live' ? event.state : state,
    isParticipant,
    participantCount: event.participantCount + Number(isParticipant) - Number(event.isParticipant),
  };
}
