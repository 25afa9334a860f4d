import {
  ACTOR_PLACEHOLDER,
  buildNotificationPath,
  NOTIFICATION_TEXTS,
  type RiderNotification,
} from '@kelok/core';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useDayLabel } from '@/hooks/useDayLabel';
import { useFormatter } from '@/hooks/useFormatter';
import { useSettingsStore } from '@/store/settingsStore';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { NotificationPicture } from './NotificationPicture';

interface NotificationRowProps {
  notification: RiderNotification;
  isNew: boolean;
}

export function NotificationRow({ notification, isNew }: NotificationRowProps): ReactNode {
  const { type, actor, detail, createdAt } = notification;
  const styles = useStyles();
  const formatter = useFormatter();
  const language = useSettingsStore((settings) => settings.language);
  const timeText = `${useDayLabel(createdAt)} · ${formatter.formatDate(createdAt, 'time')}`;
  const username = actor?.username ?? '';
  const [prefix, suffix = ''] = NOTIFICATION_TEXTS[type][language].split(ACTOR_PLACEHOLDER);
  return (
    <View style={styles.container}>
      <Touchable
        role="link"
        label={[`${prefix}${username}${suffix}`, detail, timeText].filter(Boolean).join(', ')}
        onPress={() => router.push(buildNotificationPath(notification) as Href)}
        style={styles.row}
      >
        <NotificationPicture notification={notification} />
        <View style={styles.lines}>
          <Typography>
            {prefix}
            <Typography variant="bodyStrong">{username}</Typography>
            {suffix}
          </Typography>
          {!!detail && (
            <Typography color="textSubtle" numberOfLines={2}>
              {detail}
            </Typography>
          )}
          <Typography variant="caption" color={isNew ? 'accent' : 'textSubtle'}>
            {timeText}
          </Typography>
        </View>
        {isNew && <View style={styles.unreadDot} />}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { marginHorizontal: GUTTER, borderBottomWidth: 1, borderBottomColor: colors.divider },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.x4, paddingVertical: SPACE.x3 },
  lines: { flex: 1, gap: 2 },
  unreadDot: {
    width: 8,
    height: 8,
    marginTop: SPACE.x2,
    borderRadius: CORNER.pill,
    backgroundColor: colors.accent,
  },
}));
