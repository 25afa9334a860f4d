import type { ReactNode } from 'react';

import { EventDetail } from '@/components/events/EventDetail';
import { EventLoader } from '@/components/events/EventLoader';

export default function EventScreen(): ReactNode {
  return (
    <EventLoader renderEvent={(event, query) => <EventDetail event={event} query={query} />} />
  );
}
