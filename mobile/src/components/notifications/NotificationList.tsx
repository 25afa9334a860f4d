import type { RiderNotification } from '@kelok/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PagedList } from '@/components/ui/PagedList';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { Typography } from '@/components/ui/Typography';
import { useNotificationList } from '@/hooks/queries/useNotifications';
import { GUTTER, SPACE } from '@/theme/metrics';

import { NOTIFICATION_PICTURE_SIZE } from './NotificationPicture';
import { NotificationRow } from './NotificationRow';
import { PushPermissionNotice } from './PushPermissionNotice';

/** Counts the leading items that were unread during this visit, which itself marks them as read. */
function useNewCount(notifications: RiderNotification[]): number {
  const [newSince, setNewSince] = useState<string | null>(null);
  const oldestUnreadAt = notifications.filter(({ read }) => !read).at(-1)?.createdAt;
  if (oldestUnreadAt && (!newSince || oldestUnreadAt < newSince)) setNewSince(oldestUnreadAt);
  return newSince ? notifications.filter(({ createdAt }) => createdAt >= newSince).length : 0;
}

export function NotificationList(): ReactNode {
  const { t } = useTranslation();
  const { notifications, query } = useNotificationList();
  const newCount = useNewCount(notifications);
  return (
    <PagedList
      items={notifications}
      query={query}
      ListHeaderComponent={PushPermissionNotice}
      skeleton={<SkeletonRows pictureSize={NOTIFICATION_PICTURE_SIZE} isRound />}
      emptyState={
        <StatusMessage
          icon="bell"
          title={t('notifications.emptyTitle')}
          message={t('notifications.emptyMessage')}
          action={{ label: t('notifications.emptyAction'), onPress: () => router.push('/search') }}
        />
      }
      renderItem={({ item, index }) => (
        <>
          {newCount > 0 && (index === 0 || index === newCount) && (
            <Typography variant="eyebrow" color="accent" role="heading" style={styles.heading}>
              {t(index === 0 ? 'notifications.new' : 'notifications.earlier')}
            </Typography>
          )}
          <NotificationRow notification={item} isNew={index < newCount} />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: GUTTER, paddingTop: SPACE.x4 },
});
