import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '@/components/ui/CountBadge';
import { IconButton } from '@/components/ui/IconButton';
import { useUnreadNotificationCount } from '@/hooks/queries/useNotifications';

export function NotificationBell(): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useUnreadNotificationCount();
  const label =
    unreadCount > 0 ? t('notifications.bellUnread', { unreadCount }) : t('notifications.title');
  return (
    <View>
      <IconButton icon="bell" label={label} onPress={() => router.push('/notifications')} />
      <CountBadge count={unreadCount} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 2, right: 2 },
});
