import type { GroupRider, MemberAction } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListRowProps } from '@/components/ui/ListRow';
import { MenuButton } from '@/components/ui/MenuButton';
import { useAccount } from '@/hooks/useAccount';
import { requestConfirmation } from '@/store/confirmationStore';
import { showToast } from '@/store/toastStore';

interface MemberMenuButtonProps {
  member: GroupRider;
  /** Whether the viewer is the group's only admin. */
  isLastAdmin: boolean;
  onAction: (action: MemberAction) => void;
}

export function MemberMenuButton({
  member,
  isLastAdmin,
  onAction,
}: MemberMenuButtonProps): ReactNode {
  const { id, username, membership } = member;
  const { t } = useTranslation();
  const isOwn = useAccount().id === id;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('groups.members.removeTitle', { username }),
      message: t('groups.members.removeMessage'),
      confirmLabel: t('groups.remove'),
      isDestructive: true,
    });
    if (isConfirmed) onAction('remove');
  }

  async function confirmOwnDemotion(): Promise<void> {
    if (isLastAdmin) return showToast(t('groups.errors.last_group_admin'));
    const isConfirmed = await requestConfirmation({
      title: t('groups.members.resign'),
      message: t('groups.members.resignMessage'),
      confirmLabel: t('common.continue'),
    });
    if (isConfirmed) onAction('demote');
  }

  const roleAction = membership?.role === 'admin' ? 'demote' : 'promote';
  const ownItems: ListRowProps[] = [
    { icon: 'shield-off', label: t('groups.members.resign'), onPress: confirmOwnDemotion },
  ];
  const otherItems: ListRowProps[] = [
    {
      icon: roleAction === 'promote' ? 'shield' : 'shield-off',
      label: t(`groups.actions.${roleAction}`),
      onPress: () => onAction(roleAction),
    },
    {
      icon: 'user-x',
      label: t('groups.actions.remove'),
      isDestructive: true,
      onPress: confirmRemoval,
    },
  ];
  return (
    <MenuButton
      // The key closes the menu of a recycled list row.
      key={id}
      label={t('groups.members.manage', { username })}
      title={username}
      items={isOwn ? ownItems : otherItems}
    />
  );
}
