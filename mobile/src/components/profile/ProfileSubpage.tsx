import type { Profile } from '@kelok/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ICON_TILE_SIZE } from '@/components/ui/IconTile';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useProfile } from '@/hooks/queries/useProfiles';

interface ProfileSubpageProps {
  title: string;
  children: (profile: Profile) => ReactNode;
}

/** The frame of a screen below `/rider/[userId]`. It renders `children` once it has the profile. */
export function ProfileSubpage({ title, children }: ProfileSubpageProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const { profile, query } = useProfile(userId);
  return (
    <Page>
      <PageHeader eyebrow={profile ? `@${profile.username}` : t('profile.rider')} title={title} />
      {profile ? (
        <>
          <OfflineNotice />
          {children(profile)}
        </>
      ) : (
        <QueryFallback query={query} skeleton={<SkeletonRows pictureSize={ICON_TILE_SIZE} />} />
      )}
    </Page>
  );
}
