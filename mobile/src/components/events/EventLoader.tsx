import type { GroupEvent } from '@kelok/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BackBar } from '@/components/ui/BackBar';
import { Page } from '@/components/ui/Page';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useGroupEvent } from '@/hooks/queries/useEvents';

import { EventOverviewSkeleton } from './EventOverview';

/** Loads the event of the route's `eventId`, and stands in for the screen until it has. */
export function EventLoader({
  renderEvent,
}: {
  renderEvent: (event: GroupEvent, query: UseQueryResult) => ReactNode;
}): ReactNode {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const { event, query } = useGroupEvent(eventId);
  if (event) return renderEvent(event, query);

  return (
    <Page>
      <BackBar />
      <QueryFallback query={query} skeleton={<EventOverviewSkeleton />} />
    </Page>
  );
}
