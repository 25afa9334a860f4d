import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProfileContent } from '@/components/profile/ProfileContent';
import { ProfileMenuButton } from '@/components/profile/ProfileMenuButton';
import { ProfileSkeleton } from '@/components/profile/ProfileSkeleton';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useProfile } from '@/hooks/queries/useProfiles';
import { useAccount } from '@/hooks/useAccount';
import { navigateBack } from '@/lib/navigateBack';
import { SPACE } from '@/theme/metrics';

export default function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const isOwn = useAccount().id === userId;
  const { profile, query } = useProfile(userId);
  return (
    <Page>
      <View style={styles.bar}>
        <IconButton icon="arrow-left" label={t('common.back')} onPress={navigateBack} />
        {isOwn && (
          <View style={styles.actions}>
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
          </View>
        )}
        {!isOwn && profile && <ProfileMenuButton rider={profile} />}
      </View>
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

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.x2,
    paddingVertical: SPACE.x1,
  },
  actions: { flexDirection: 'row' },
});
