import {
  eventEndpoints,
  type EventFields,
  type GroupEvent,
  type RideSignal,
  type SettableEventState,
} from '@kelok/core';
import type { QueryClient } from '@tanstack/react-query';

import { prependCachedItem, replaceCachedItem } from '@/api/pagedQueries';
import { ignoreNotFound } from '@/api/RequestError';
import type { OutboxOperation } from '@/lib/outbox/outboxEntry';

import { eventQueryKeys } from './eventQueryKeys';
import { updateTrackedRider } from './trackedRiders';

/** Writes to the cache directly, so that the change stays if the signal drops again. */
function cacheEvent(queryClient: QueryClient, event: GroupEvent | null): void {
  if (event) {
    replaceCachedItem(queryClient, eventQueryKeys.groupLists, event);
    queryClient.setQueryData(eventQueryKeys.detail(event.id), event);
  }
  void queryClient.invalidateQueries({ queryKey: eventQueryKeys.all });
}

export const createEventOperation: OutboxOperation<{
  eventId: string;
  groupId: string;
  groupName: string;
  fields: EventFields;
}> = {
  type: 'event.create',
  async send({ eventId, groupId, fields }, { api, queryClient }) {
    const event = await api.call(eventEndpoints.create, {
      body: { ...fields, id: eventId, groupId },
    });
    prependCachedItem(queryClient, eventQueryKeys.groupList(groupId, 'upcoming'), event);
    cacheEvent(queryClient, event);
  },
};

export const updateEventOperation: OutboxOperation<{ eventId: string; fields: EventFields }> = {
  type: 'event.update',
  async send({ eventId, fields }, { api, queryClient }) {
    const event = await api
      .call(eventEndpoints.update, { params: { eventId }, body: fields })
      .catch(ignoreNotFound);
    cacheEvent(queryClient, event);
  },
};

export const setEventStateOperation: OutboxOperation<{
  eventId: string;
  state: SettableEventState;
}> = {
  type: 'event.setState',
  async send({ eventId, state }, { api, queryClient }) {
    const event = await api
      .call(eventEndpoints.setState, { params: { eventId }, body: { state } })
      .catch(ignoreNotFound);
    cacheEvent(queryClient, event);
  },
};

export const setParticipationOperation: OutboxOperation<{
  eventId: string;
  isParticipant: boolean;
}> = {
  type: 'event.setParticipation',
  async send({ eventId, isParticipant }, { api, queryClient }) {
    const { join, leave, get } = eventEndpoints;
    const input = { params: { eventId } };
    await api.call(isParticipant ? join : leave, input).catch(ignoreNotFound);
    cacheEvent(queryClient, await api.call(get, input).catch(ignoreNotFound));
  },
};

/** Sharing and signals queue apart from the event, so that a refused edit cannot hold them up. */
export function getSharingResourceId(eventId: string): string {
  return `sharing:${eventId}`;
}

export const setSharingOperation: OutboxOperation<{ eventId: string; isSharing: boolean }> = {
  type: 'event.setSharing',
  async send({ eventId, isSharing }, { api }) {
    const { startSharing, stopSharing } = eventEndpoints;
    await api
      .call(isSharing ? startSharing : stopSharing, { params: { eventId } })
      .catch(ignoreNotFound);
  },
};

export const setSignalOperation: OutboxOperation<{ eventId: string; signal: RideSignal | null }> = {
  type: 'event.setSignal',
  async send({ eventId, signal }, { api, queryClient, accountId }) {
    await api
      .call(eventEndpoints.setSignal, { params: { eventId }, body: { signal } })
      .catch(ignoreNotFound);
    updateTrackedRider(queryClient, { eventId, userId: accountId }, { signal });
  },
};

export const eventOperations = [
  createEventOperation,
  updateEventOperation,
  setEventStateOperation,
  setParticipationOperation,
  setSharingOperation,
  setSignalOperation,
];
