export const NOTIFICATION_PREFERENCES = [
  'likes',
  'comments',
  'mentions',
  'messages',
  'offers',
  'groupInvites',
  'emergency',
] as const;
export type NotificationPreference = (typeof NOTIFICATION_PREFERENCES)[number];

/** The ids of the Android notification channels that pushes use. */
export const PUSH_CHANNELS = ['activity', 'messages'] as const;
export type PushChannel = (typeof PUSH_CHANNELS)[number];

interface NotificationDefinition {
  /** The preference that turns the type off; null when none does. */
  preference: NotificationPreference | null;
  channel: PushChannel;
  /** The screen that the notification opens. */
  path: string;
  /** Listed even while `preference` is off, which then stops only the push. */
  requiresAnswer?: boolean;
}

const POST = { channel: 'activity', path: '/post/:refId' } as const;
const RIDER = { channel: 'activity', path: '/rider/:refId' } as const;
const THREAD = { channel: 'messages', path: '/messages/:refId' } as const;

/** A new type is a row here and a row in `NOTIFICATION_TEXTS`. */
const DEFINITIONS = {
  like: { ...POST, preference: 'likes' },
  comment: { ...POST, preference: 'comments' },
  mention: { ...POST, preference: 'mentions' },
  follow: { ...RIDER, preference: null },
  follow_request: { ...RIDER, preference: null },
  follow_accepted: { ...RIDER, preference: null },
  achievement: { channel: 'activity', path: '/rider/:refId/achievements', preference: null },
  message: { ...THREAD, preference: 'messages' },
  photo_message: { ...THREAD, preference: 'messages' },
  offer: { ...THREAD, preference: 'offers', requiresAnswer: true },
  offer_accepted: { ...THREAD, preference: 'offers' },
  offer_declined: { ...THREAD, preference: 'offers' },
} satisfies Record<string, NotificationDefinition>;

export type NotificationType = keyof typeof DEFINITIONS;
export const NOTIFICATION_TYPES = Object.keys(DEFINITIONS) as NotificationType[];

export function getNotificationDefinition(type: NotificationType): NotificationDefinition {
  return DEFINITIONS[type];
}

export function buildNotificationPath(notification: {
  type: NotificationType;
  refId: string;
}): string {
  return DEFINITIONS[notification.type].path.replace(':refId', notification.refId);
}
