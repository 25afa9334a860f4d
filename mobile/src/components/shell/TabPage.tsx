import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/hooks/useAccount';
import { TARGET_SIZE } from '@/theme/metrics';

interface TabPageProps {
  eyebrow: string;
  title: string;
  children: ReactNode;
}

/** The frame of each of the five tabs. */
export function TabPage({ eyebrow, title, children }: TabPageProps): ReactNode {
  const { t } = useTranslation();
  const { username } = useAccount();
  const actions = (
    <>
      <NotificationBell />
      <Touchable
        label={t('settings.title')}
        onPress={() => router.push('/settings')}
        style={styles.avatarButton}
      >
        <Avatar username={username ?? ''} size={34} />
      </Touchable>
    </>
  );
  return (
    <Page safeEdges="top">
      <PageHeader isRoot eyebrow={eyebrow} title={title} actions={actions} />
      <OfflineNotice />
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  avatarButton: {
    width: TARGET_SIZE.finger,
    height: TARGET_SIZE.finger,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
