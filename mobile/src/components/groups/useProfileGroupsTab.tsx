import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ProfileProps } from '@/components/profile/ProfileHeader';
import type { ListTab } from '@/components/ui/ListTab';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useRiderGroups } from '@/hooks/queries/useGroups';

import { GROUP_PICTURE_SIZE, GroupRow } from './GroupRow';

export function useProfileGroupsTab({ profile: { id, username }, isOwn }: ProfileProps): ListTab {
  const { t } = useTranslation();
  const { groups, query } = useRiderGroups(id);
  const action = { label: t('groups.find'), onPress: () => router.dismissTo('/groups') };
  return {
    query,
    rows: groups.map((group) => ({ id: group.id, element: <GroupRow group={group} /> })),
    skeleton: <SkeletonRows pictureSize={GROUP_PICTURE_SIZE} />,
    emptyState: (
      <StatusMessage
        icon="users"
        title={t('groups.profile.emptyTitle')}
        message={
          isOwn ? t('groups.own.emptyMessage') : t('groups.profile.emptyOther', { username })
        }
        action={isOwn ? action : undefined}
      />
    ),
  };
}
