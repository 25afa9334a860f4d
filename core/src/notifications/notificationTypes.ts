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
export const PUSH_CHANNELS = ['activity', 'messages', 'groupRides', 'emergency'] as const;
export type PushChannel = (typeof PUSH_CHANNELS)[number];

interface NotificationDefinition {
  /** The preference that turns the type off; null when none does. */
  preference: NotificationPreference | null;
  channel: PushChannel;
  /** The screen that the notification opens. */
  path: string;
  /** Listed even while `preference` is off, which then stops only the push. */
  requiresAnswer?: boolean;
  /** The push sounds even while its screen is open, because the rider is watching the road. */
  isAlwaysShown?: boolean;
}

const POST = { channel: 'activity', path: '/post/:refId' } as const;
const RIDER = { channel: 'activity', path: '/rider/:refId' } as const;
const GROUP = { channel: 'activity', path: '/group/:refId', preference: 'groupInvites' } as const;
const THREAD = { channel: 'messages', path: '/messages/:refId' } as const;
const EVENT = { channel: 'groupRides', path: '/event/:refId', preference: null } as const;
const LIVE_RIDE = { ...EVENT, path: '/event/:refId/live', isAlwaysShown: true } as const;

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
  offer_released: { ...THREAD, preference: 'offers' },
  group_invite: { ...GROUP, requiresAnswer: true },
  group_request: { ...GROUP, path: '/group/:refId/requests', requiresAnswer: true },
  group_approved: GROUP,
  group_promoted: { ...GROUP, preference: null },
  event_planned: { ...EVENT, preference: 'groupInvites' },
  event_changed: EVENT,
  event_cancelled: EVENT,
  event_reminder: EVENT,
  ride_started: LIVE_RIDE,
  ride_fuel: LIVE_RIDE,
  ride_break: LIVE_RIDE,
  ride_breakdown: LIVE_RIDE,
  ride_alert: { ...LIVE_RIDE, channel: 'emergency', preference: 'emergency' },
  ride_alert_resolved: { ...LIVE_RIDE, channel: 'emergency', preference: 'emergency' },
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
