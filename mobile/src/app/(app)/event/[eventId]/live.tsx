import type { GroupEvent } from '@kelok/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { EventDetail } from '@/components/events/EventDetail';
import { EventLoader } from '@/components/events/EventLoader';
import { LiveRidePage } from '@/components/events/LiveRidePage';
import { RideEndedPage } from '@/components/events/RideEndedPage';

/** A rider who has not joined gets the list of participants and the Join button. */
function renderRide(event: GroupEvent, query: UseQueryResult): ReactNode {
  if (event.state === 'ended') return <RideEndedPage event={event} />;
  return event.state === 'live' && event.isParticipant ? (
    <LiveRidePage event={event} />
  ) : (
    <EventDetail event={event} query={query} />
  );
}

export default function LiveRideScreen(): ReactNode {
  return <EventLoader renderEvent={renderRide} />;
}
