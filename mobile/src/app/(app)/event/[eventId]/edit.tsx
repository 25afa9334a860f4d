import type { ReactNode } from 'react';

import { EventForm } from '@/components/events/EventForm';
import { EventLoader } from '@/components/events/EventLoader';
import { useEventMutation } from '@/hooks/queries/useEvents';
import { updateEventOperation } from '@/lib/events/eventOperations';
import { navigateBack } from '@/lib/navigateBack';

export default function EditEventScreen(): ReactNode {
  const { mutateAsync } = useEventMutation(updateEventOperation);
  return (
    <EventLoader
      renderEvent={(event) => (
        <EventForm
          groupName={event.groupName}
          savedFields={event}
          saveFields={(fields) => mutateAsync({ eventId: event.id, fields })}
          onSaved={navigateBack}
        />
      )}
    />
  );
}
