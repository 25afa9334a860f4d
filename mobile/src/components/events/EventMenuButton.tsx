import { isOpenEvent, type GroupEvent } from '@kelok/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import type { ListRowProps } from '@/components/ui/ListRow';
import { MenuButton } from '@/components/ui/MenuButton';

import { useEventActions, type EventAction } from './useEventActions';

export function EventMenuButton({ event }: { event: GroupEvent }): ReactNode {
  const { t } = useTranslation();
  const runAction = useEventActions(event);
  const isAdmin = event.viewerRole === 'admin';

  function createItem(action: EventAction, icon: IconName): ListRowProps {
    return {
      icon,
      label: t(`events.actions.${action}`),
      isDestructive: action !== 'start',
      onPress: () => runAction(action),
    };
  }

  const items: ListRowProps[] = [
    {
      icon: 'users',
      label: t('events.openGroup'),
      onPress: () => router.push(`/group/${event.groupId}`),
    },
  ];
  if (isAdmin && event.state === 'planned') {
    items.push({
      icon: 'edit-2',
      label: t('events.edit'),
      onPress: () => router.push(`/event/${event.id}/edit`),
    });
    if (event.isGroupRide) items.push(createItem('start', 'play'));
    items.push(createItem('cancel', 'x-circle'));
  }
  if (isAdmin && event.state === 'live') items.push(createItem('end', 'flag'));
  if (event.isParticipant && isOpenEvent(event)) items.push(createItem('leave', 'log-out'));

  return <MenuButton title={event.title} items={items} />;
}
