import type { EventPeriod } from '@kelok/core';
import type { QueryKey } from '@tanstack/react-query';

export const eventQueryKeys = {
  all: ['events'],
  lists: ['events', 'list'],
  own: ['events', 'list', 'own'],
  groupLists: ['events', 'list', 'group'],
  groupList: (groupId: string, period: EventPeriod): QueryKey => [
    'events',
    'list',
    'group',
    groupId,
    period,
  ],
  detail: (eventId: string): QueryKey => ['events', 'detail', eventId],
  allRiders: ['events', 'riders'],
  riders: (eventId: string): QueryKey => ['events', 'riders', eventId],
};
