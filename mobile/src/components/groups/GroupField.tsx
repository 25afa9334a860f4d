import type { GroupReference } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListRowProps } from '@/components/ui/ListRow';
import { MenuField } from '@/components/ui/MenuField';
import { useOwnGroups } from '@/hooks/queries/useGroups';

import { GROUP_VISIBILITY_ICONS } from './groupIcons';

interface GroupFieldProps {
  group: GroupReference | null;
  onChange: (group: GroupReference | null) => void;
}

/** Chooses the group of a new post. It renders nothing for a rider with no group. */
export function GroupField({ group, onChange }: GroupFieldProps): ReactNode {
  const { t } = useTranslation();
  // The server would refuse a post to a group whose creation is still in the outbox.
  const storedGroups = useOwnGroups().query.data ?? [];
  const groupItems = storedGroups
    .filter(({ membership }) => membership?.state === 'active')
    .map(({ id, name, visibility }): ListRowProps => ({
      icon: GROUP_VISIBILITY_ICONS[visibility],
      label: name,
      description: t(`groups.visibility.${visibility}`),
      isSelected: id === group?.id,
      onPress: () => onChange({ id, name, visibility }),
    }));
  if (!group && groupItems.length === 0) return null;

  const profileItem: ListRowProps = {
    icon: 'user',
    label: t('groups.picker.noGroup'),
    isSelected: group === null,
    onPress: () => onChange(null),
  };
  return (
    <MenuField
      label={t('groups.picker.label')}
      value={group?.name ?? profileItem.label}
      items={[profileItem, ...groupItems]}
    />
  );
}
