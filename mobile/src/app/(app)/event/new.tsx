import { randomUUID } from 'expo-crypto';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { EventForm } from '@/components/events/EventForm';
import { useEventMutation } from '@/hooks/queries/useEvents';
import { useSuspensionEnd } from '@/hooks/queries/useOwnSanctions';
import { createEventOperation } from '@/lib/events/eventOperations';

export default function NewEventScreen(): ReactNode {
  const { groupId, groupName } = useLocalSearchParams<{ groupId: string; groupName: string }>();
  const [eventId] = useState(randomUUID);
  const { mutateAsync } = useEventMutation(createEventOperation);
  if (useSuspensionEnd()) return <Redirect href="/account-status" />;
  return (
    <EventForm
      groupName={groupName}
      saveFields={(fields) => mutateAsync({ eventId, groupId, groupName, fields })}
      onSaved={() => router.replace(`/event/${eventId}`)}
    />
  );
}
