export const notificationQueryKeys = {
  all: ['notifications'],
  list: ['notifications', 'list'],
  unreadCount: ['notifications', 'unreadCount'],
  preferences: ['notificationPreferences'],
} as const;
