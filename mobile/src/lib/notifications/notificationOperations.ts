import {
  notificationEndpoints,
  type NotificationPreferences,
  type RiderNotification,
} from '@kelok/core';

import { updateCachedPages } from '@/api/pagedQueries';
import type { OutboxOperation } from '@/lib/outbox/outboxEntry';

import { notificationQueryKeys } from './notificationQueryKeys';

export const markNotificationsReadOperation: OutboxOperation<{ until: string }> = {
  type: 'notification.markRead',
  async send(body, { api, queryClient }) {
    await api.call(notificationEndpoints.markRead, { body });
    updateCachedPages<RiderNotification>(queryClient, notificationQueryKeys.list, (items) =>
      items.map((item) => (item.createdAt <= body.until ? { ...item, read: true } : item)),
    );
    void queryClient.invalidateQueries({ queryKey: notificationQueryKeys.unreadCount });
  },
};

export const updatePreferencesOperation: OutboxOperation<Partial<NotificationPreferences>> = {
  type: 'notification.updatePreferences',
  async send(body, { api, queryClient }) {
    const preferences = await api.call(notificationEndpoints.updatePreferences, { body });
    await queryClient.cancelQueries({ queryKey: notificationQueryKeys.preferences });
    queryClient.setQueryData(notificationQueryKeys.preferences, preferences);
  },
};

export const notificationOperations = [markNotificationsReadOperation, updatePreferencesOperation];
