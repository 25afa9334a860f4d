import {
  achievementCodeSchema,
  ACTOR_PLACEHOLDER,
  buildNotificationPath,
  NOTIFICATION_TEXTS,
  type NotificationType,
  type RiderNotification,
} from '@kelok/core';
import { router, type Href } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupNotificationActions } from '@/components/groups/GroupNotificationActions';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useAgeLabel } from '@/hooks/useAgeLabel';
import { useLanguage } from '@/store/settingsStore';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';
import { detectScript, getTextStyle } from '@/theme/textStyles';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';
import { createThemedStyles } from '@/theme/useTheme';

import { FollowRequestActions } from './FollowRequestActions';
import { NotificationPicture, NOTIFICATION_PICTURE_SIZE } from './NotificationPicture';

/** The buttons of the types that can be answered in the list. */
const ACTIONS: Partial<
  Record<NotificationType, ComponentType<{ notification: RiderNotification }>>
> = {
  follow_request: FollowRequestActions,
  group_invite: GroupNotificationActions,
  group_request: GroupNotificationActions,
};

function useDetailText({ type, sourceId, detail }: RiderNotification): string {
  const { t } = useTranslation();
  if (type !== 'achievement') return detail;
  const code = achievementCodeSchema.safeParse(sourceId).data;
  return code ? t(`achievements.names.${code}`) : '';
}

interface NotificationRowProps {
  notification: RiderNotification;
  isNew: boolean;
}

export function NotificationRow({ notification, isNew }: NotificationRowProps): ReactNode {
  const { type, actor, createdAt } = notification;
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const detail = useDetailText(notification);
  const language = useLanguage();
  const timeText = useAgeLabel(createdAt);
  const username = actor?.username ?? '';
  const [prefix, suffix = ''] = NOTIFICATION_TEXTS[type][language].split(ACTOR_PLACEHOLDER);
  // The username's own line height would crop the marks of Thai text on its line.
  const { lineHeight } = getTextStyle('body', detectScript(prefix + suffix));
  const Actions = ACTIONS[type];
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
            <Typography variant="bodyStrong" style={{ lineHeight }}>
              {username}
            </Typography>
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
      {Actions && (
        <View style={[styles.actions, !isNarrow && styles.indented]}>
          <Actions notification={notification} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { marginHorizontal: GUTTER, borderBottomWidth: 1, borderBottomColor: colors.divider },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.x4, paddingVertical: SPACE.x3 },
  actions: { flexDirection: 'row', gap: SPACE.x2, marginBottom: SPACE.x4 },
  indented: { marginLeft: NOTIFICATION_PICTURE_SIZE + SPACE.x4 },
  lines: { flex: 1, gap: 2 },
  unreadDot: {
    width: 8,
    height: 8,
    marginTop: SPACE.x2,
    borderRadius: CORNER.pill,
    backgroundColor: colors.accent,
  },
}));
