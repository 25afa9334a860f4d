import type { GroupEvent } from '@kelok/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { useFirstOutboxEntry } from '@/hooks/useOutboxEntries';

import { useEventActions } from './useEventActions';

/** The viewer's next step in a planned or live event. */
export function EventMainButton({ event }: { event: GroupEvent }): ReactNode {
  const { t } = useTranslation();
  const runAction = useEventActions(event);
  const isSending = useFirstOutboxEntry(event.id)?.failure === null;

  if (!event.viewerRole) {
    return (
      <ActionButton
        icon="users"
        label={t('events.joinGroupFirst')}
        onPress={() => router.dismissTo(`/group/${event.groupId}`)}
      />
    );
  }
  if (!event.isParticipant) {
    return (
      <ActionButton
        icon="plus"
        label={t('events.actions.join')}
        onPress={() => runAction('join')}
      />
    );
  }
  if (event.state === 'live') {
    return (
      <ActionButton
        icon="radio"
        label={t('events.openLiveMap')}
        appearance="highlighted"
        size="glove"
        isDisabled={isSending}
        onPress={() => router.push(`/event/${event.id}/live`)}
      />
    );
  }
  if (event.isGroupRide && event.viewerRole === 'admin') {
    return (
      <ActionButton
        icon="play"
        label={t('events.actions.start')}
        isDisabled={isSending}
        onPress={() => runAction('start')}
      />
    );
  }
  return (
    <ActionButton
      label={t('events.actions.leave')}
      appearance="outlined"
      onPress={() => runAction('leave')}
    />
  );
}
