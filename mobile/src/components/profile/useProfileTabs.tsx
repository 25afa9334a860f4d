import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PostCard } from '@/components/feed/PostCard';
import { PostSkeleton } from '@/components/feed/PostSkeleton';
import { RideRow } from '@/components/rides/RideRow';
import { RIDE_OUTLINE_SIZE } from '@/components/rides/RouteRow';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useMentioningPosts, useRiderPosts } from '@/hooks/queries/usePostLists';
import { useRiderRidesQuery } from '@/hooks/queries/useRides';

import { POST_GRID_COLUMN_COUNT, PostGridRow, PostGridSkeleton } from './PostGridRow';
import type { ProfileProps } from './ProfileHeader';

export const PROFILE_TAB_NAMES = ['posts', 'rides', 'mentions'] as const;
export type ProfileTabName = (typeof PROFILE_TAB_NAMES)[number];

/** The tabs share one list, so that a switch keeps the header and the scroll position. */
interface ProfileTab {
  rows: { id: string; element: ReactElement }[];
  query: UseInfiniteQueryResult;
  skeleton: ReactNode;
  emptyState: ReactElement;
}

function usePostsTab({ profile: { id, username }, isOwn }: ProfileProps): ProfileTab {
  const { t } = useTranslation();
  const { posts, query } = useRiderPosts(id);
  const action = { label: t('profile.tabs.posts.action'), onPress: () => router.push('/compose') };
  return {
    query,
    rows: posts.flatMap((post, index) => {
      if (index % POST_GRID_COLUMN_COUNT !== 0) return [];
      const rowPosts = posts.slice(index, index + POST_GRID_COLUMN_COUNT);
      return { id: `grid:${post.id}`, element: <PostGridRow posts={rowPosts} /> };
    }),
    skeleton: <PostGridSkeleton />,
    emptyState: (
      <StatusMessage
        icon="camera"
        title={t('profile.tabs.posts.emptyTitle')}
        message={t(`profile.tabs.posts.${isOwn ? 'emptyOwn' : 'emptyOther'}`, { username })}
        action={isOwn ? action : undefined}
      />
    ),
  };
}

function useRidesTab({ profile: { id, username }, isOwn }: ProfileProps): ProfileTab {
  const { t } = useTranslation();
  const query = useRiderRidesQuery(id);
  const action = { label: t('profile.tabs.rides.action'), onPress: () => router.push('/recorder') };
  return {
    query,
    rows: (query.data ?? []).map((ride) => ({ id: ride.id, element: <RideRow ride={ride} /> })),
    skeleton: <SkeletonRows pictureSize={RIDE_OUTLINE_SIZE} />,
    emptyState: (
      <StatusMessage
        icon="navigation"
        title={t('profile.tabs.rides.emptyTitle')}
        message={t(`profile.tabs.rides.${isOwn ? 'emptyOwn' : 'emptyOther'}`, { username })}
        action={isOwn ? action : undefined}
      />
    ),
  };
}

function useMentionsTab({ profile: { id, username } }: ProfileProps): ProfileTab {
  const { t } = useTranslation();
  const { posts, query } = useMentioningPosts(id);
  return {
    query,
    rows: posts.map((post) => ({ id: post.id, element: <PostCard post={post} /> })),
    skeleton: <PostSkeleton />,
    emptyState: (
      <StatusMessage
        icon="at-sign"
        title={t('profile.tabs.mentions.emptyTitle')}
        message={t('profile.tabs.mentions.empty', { username })}
      />
    ),
  };
}

export function useProfileTabs(props: ProfileProps): Record<ProfileTabName, ProfileTab> {
  return { posts: usePostsTab(props), rides: useRidesTab(props), mentions: useMentionsTab(props) };
}
