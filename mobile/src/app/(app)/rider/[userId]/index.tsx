import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileContent } from '@/components/profile/ProfileContent';
import { ProfileSkeleton } from '@/components/profile/ProfileSkeleton';
import { ReportMenuButton } from '@/components/reports/ReportMenuButton';
import { BackBar } from '@/components/ui/BackBar';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useProfile } from '@/hooks/queries/useProfiles';
import { useAccount } from '@/hooks/useAccount';

export default function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const isOwn = useAccount().id === userId;
  const { profile, query } = useProfile(userId);
  return (
    <Page>
      <BackBar>
        {isOwn && (
          <>
            <IconButton
              icon="edit-2"
              label={t('profile.edit')}
              onPress={() => router.push('/settings/profile')}
            />
            <IconButton
              icon="settings"
              label={t('settings.title')}
              onPress={() => router.push('/settings')}
            />
          </>
        )}
        {!isOwn && profile && <ReportMenuButton title={profile.username} rider={profile} />}
      </BackBar>
      {profile ? (
        <>
          <OfflineNotice />
          <ProfileContent profile={profile} isOwn={isOwn} onRefresh={query.refetch} />
        </>
      ) : (
        <QueryFallback query={query} skeleton={<ProfileSkeleton />} />
      )}
    </Page>
  );
}
