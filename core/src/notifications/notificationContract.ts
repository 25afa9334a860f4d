import { z } from 'zod';

import type { Endpoint } from '../contract/endpoint';
import {
  createPageSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../contract/primitives';
import { riderSummarySchema } from '../riders';
import { NOTIFICATION_PREFERENCES, NOTIFICATION_TYPES } from './notificationTypes';

/** The server stops counting here, so that the count has a bounded cost. */
export const MAX_UNREAD_NOTIFICATION_COUNT = 100;

const notificationSchema = z.object({
  id: idSchema,
  type: z.enum(NOTIFICATION_TYPES),
  refId: idSchema,
  /** What caused it: the id of a comment or a message, an achievement's code, or `refId`. */
  sourceId: z.string(),
  actor: riderSummarySchema.nullable(),
  /** A second line, such as the start of a comment; may be empty. */
  detail: z.string(),
  read: z.boolean(),
  createdAt: timestampSchema,
});
export type RiderNotification = z.infer<typeof notificationSchema>;

/** The data of a push. `userId` is its recipient. */
export const pushPayloadSchema = z.object({
  userId: idSchema,
  type: z.enum(NOTIFICATION_TYPES),
  refId: idSchema,
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;

const pushDeviceSchema = z.object({
  platform: z.enum(['ios', 'android']),
  /** The raw APNs or FCM token. */
  token: z.string().regex(/^[\w:.-]{1,1024}$/),
});
export type PushDevice = z.infer<typeof pushDeviceSchema>;

const preferenceSchema = z.enum(NOTIFICATION_PREFERENCES);
const preferencesSchema = z.record(preferenceSchema, z.boolean());
export type NotificationPreferences = z.infer<typeof preferencesSchema>;

export const notificationEndpoints = {
  list: {
    method: 'get',
    path: '/notifications',
    summary: 'List notifications, newest first',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
  },
  countUnread: {
    method: 'get',
    path: '/notifications/unread-count',
    summary: `Count unread notifications, up to ${MAX_UNREAD_NOTIFICATION_COUNT}`,
    response: z.object({ unreadCount: z.int() }),
  },
  markRead: {
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark the notifications created up to a time as read',
    body: z.object({ until: timestampSchema }),
  },
  getPreferences: {
    method: 'get',
    path: '/me/notification-preferences',
    summary: 'Get the notification preferences',
    response: preferencesSchema,
  },
  updatePreferences: {
    method: 'patch',
    path: '/me/notification-preferences',
    summary: 'Change some notification preferences',
    body: z.partialRecord(preferenceSchema, z.boolean()),
    response: preferencesSchema,
  },
  registerPushToken: {
    method: 'put',
    path: '/me/push-token',
    summary: 'Bind a push token to the current session, taking it from any other',
    body: pushDeviceSchema,
  },
} satisfies Record<string, Endpoint>;
