import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { createPostGridTab, createPostListTab } from '@/components/feed/postTabs';
import { RIDER_ROW_AVATAR_SIZE } from '@/components/riders/RiderRow';
import type { ListTab } from '@/components/ui/ListTab';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useGroupMembers } from '@/hooks/queries/useGroupMembers';
import { useGroupPosts } from '@/hooks/queries/useGroups';
import type { GroupDetail } from '@/lib/groups/pendingGroups';

import { MemberMenuButton } from './MemberMenuButton';
import { MemberRow } from './MemberRow';

function usePostsTab({ id, membership }: GroupDetail): ListTab {
  const { t } = useTranslation();
  const action = {
    label: t('profile.tabs.posts.action'),
    onPress: () => router.push(`/group/${id}/compose`),
  };
  return createPostListTab(
    useGroupPosts(id, 'all'),
    <StatusMessage
      icon="edit-3"
      title={t('profile.tabs.posts.emptyTitle')}
      message={t('groups.posts.emptyMessage')}
      action={membership?.state === 'active' ? action : undefined}
    />,
  );
}

function usePhotosTab({ id }: GroupDetail): ListTab {
  const { t } = useTranslation();
  return createPostGridTab(
    useGroupPosts(id, 'photos'),
    <StatusMessage
      icon="camera"
      title={t('groups.photos.emptyTitle')}
      message={t('groups.photos.emptyMessage')}
    />,
  );
}

function useMembersTab({ id, membership, isLastAdmin }: GroupDetail): ListTab {
  const { t } = useTranslation();
  const { riders, query } = useGroupMembers(id, 'active');
  const adminStatus = { label: t('groups.admin'), tone: 'info' } as const;
  return {
    query,
    rows: riders.map((member) => ({
      id: member.id,
      element: (
        <MemberRow
          groupId={id}
          rider={member}
          status={member.membership?.role === 'admin' ? adminStatus : undefined}
          renderControls={(changeMember) =>
            membership?.role === 'admin' && (
              <MemberMenuButton member={member} isLastAdmin={isLastAdmin} onAction={changeMember} />
            )
          }
        />
      ),
    })),
    skeleton: <SkeletonRows isRound pictureSize={RIDER_ROW_AVATAR_SIZE} />,
    emptyState: (
      <StatusMessage
        icon="users"
        title={t('groups.members.emptyTitle')}
        message={t('groups.members.emptyMessage')}
      />
    ),
  };
}

export function useGroupTabs(group: GroupDetail): Record<'posts' | 'photos' | 'members', ListTab> {
  return { posts: usePostsTab(group), photos: usePhotosTab(group), members: useMembersTab(group) };
}
