import type { NotificationType, RiderNotification } from '@kelok/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RiderAvatar } from '@/components/riders/RiderAvatar';
import { Icon, type IconName } from '@/components/ui/Icon';
import { CORNER } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export const NOTIFICATION_PICTURE_SIZE = 44;

const ICONS: Record<NotificationType, IconName> = {
  like: 'heart',
  comment: 'message-circle',
  mention: 'at-sign',
  follow: 'user-plus',
  follow_request: 'user-plus',
  follow_accepted: 'user-check',
  achievement: 'award',
  message: 'message-circle',
  photo_message: 'image',
  offer: 'tag',
  offer_accepted: 'check',
  offer_declined: 'x',
  offer_released: 'unlock',
  group_invite: 'users',
  group_request: 'users',
  group_approved: 'users',
  group_promoted: 'shield',
  event_planned: 'calendar',
  event_changed: 'edit-2',
  event_cancelled: 'x',
  event_reminder: 'clock',
  ride_started: 'radio',
  ride_fuel: 'droplet',
  ride_break: 'coffee',
  ride_breakdown: 'tool',
  ride_alert: 'alert-triangle',
  ride_alert_resolved: 'check',
};

/** The actor's avatar marked with the type's icon, or the icon alone when there is no actor. */
export function NotificationPicture({
  notification: { type, actor },
}: {
  notification: RiderNotification;
}): ReactNode {
  const styles = useStyles();
  if (!actor) {
    return (
      <View style={[styles.circle, styles.emblem]}>
        <Icon name={ICONS[type]} color="onHighlight" />
      </View>
    );
  }
  return (
    <View>
      <RiderAvatar rider={actor} size={NOTIFICATION_PICTURE_SIZE} />
      <View style={[styles.circle, styles.typeMark]}>
        <Icon name={ICONS[type]} size={11} color="onAction" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.pill },
  emblem: {
    width: NOTIFICATION_PICTURE_SIZE,
    height: NOTIFICATION_PICTURE_SIZE,
    backgroundColor: colors.highlight,
  },
  typeMark: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    width: 24,
    height: 24,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
