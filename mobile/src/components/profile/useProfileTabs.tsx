import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { createPostGridTab, createPostListTab } from '@/components/feed/postTabs';
import { useProfileGroupsTab } from '@/components/groups/useProfileGroupsTab';
import { RideRow } from '@/components/rides/RideRow';
import { RIDE_OUTLINE_SIZE } from '@/components/rides/RouteRow';
import type { ListTab } from '@/components/ui/ListTab';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useMentioningPosts, useRiderPosts } from '@/hooks/queries/usePostLists';
import { useRiderRidesQuery } from '@/hooks/queries/useRides';

import type { ProfileProps } from './ProfileHeader';

export const PROFILE_TAB_NAMES = ['posts', 'rides', 'groups', 'mentions'] as const;
export type ProfileTabName = (typeof PROFILE_TAB_NAMES)[number];

function usePostsTab({ profile: { id, username }, isOwn }: ProfileProps): ListTab {
  const { t } = useTranslation();
  const action = { label: t('profile.tabs.posts.action'), onPress: () => router.push('/compose') };
  return createPostGridTab(
    useRiderPosts(id),
    <StatusMessage
      icon="camera"
      title={t('profile.tabs.posts.emptyTitle')}
      message={t(`profile.tabs.posts.${isOwn ? 'emptyOwn' : 'emptyOther'}`, { username })}
      action={isOwn ? action : undefined}
    />,
  );
}

function useRidesTab({ profile: { id, username }, isOwn }: ProfileProps): ListTab {
  const { t } = useTranslation();
  const query = useRiderRidesQuery(id);
  const action = { label: t('recorder.startRide'), onPress: () => router.push('/recorder') };
  return {
    query,
    rows: (query.data ?? []).map((ride) => ({ id: ride.id, element: <RideRow ride={ride} /> })),
    skeleton: <SkeletonRows pictureSize={RIDE_OUTLINE_SIZE} />,
    emptyState: (
      <StatusMessage
        icon="navigation"
        title={t('rides.emptyTitle')}
        message={t(`profile.tabs.rides.${isOwn ? 'emptyOwn' : 'emptyOther'}`, { username })}
        action={isOwn ? action : undefined}
      />
    ),
  };
}

function useMentionsTab({ profile: { id, username } }: ProfileProps): ListTab {
  const { t } = useTranslation();
  return createPostListTab(
    useMentioningPosts(id),
    <StatusMessage
      icon="at-sign"
      title={t('profile.tabs.mentions.emptyTitle')}
      message={t('profile.tabs.mentions.empty', { username })}
    />,
  );
}

export function useProfileTabs(props: ProfileProps): Record<ProfileTabName, ListTab> {
  return {
    posts: usePostsTab(props),
    rides: useRidesTab(props),
    groups: useProfileGroupsTab(props),
    mentions: useMentionsTab(props),
  };
}
