import type { GroupEvent } from '@kelok/core';
import type { ReactNode } from 'react';

import { EventForm } from '@/components/events/EventForm';
import { EventLoader } from '@/components/events/EventLoader';
import { useEditMutation } from '@/hooks/useEditMutation';
import { createEventOperation, updateEventOperation } from '@/lib/events/eventOperations';
import { navigateBack } from '@/lib/navigateBack';

function EditEventForm({ event }: { event: GroupEvent }): ReactNode {
  const operations = { create: createEventOperation, update: updateEventOperation };
  const { mutateAsync } = useEditMutation(operations, event.id);
  return (
    <EventForm
      groupName={event.groupName}
      savedFields={event}
      saveFields={(fields) => mutateAsync({ eventId: event.id, fields })}
      onSaved={navigateBack}
    />
  );
}

export default function EditEventScreen(): ReactNode {
  return <EventLoader renderEvent={(event) => <EditEventForm event={event} />} />;
}
