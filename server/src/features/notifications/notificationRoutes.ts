import { notificationEndpoints } from '@kelok/core';

import { defineRoute } from '../../http/defineRoute';
import { listNotifications } from './listNotifications';
import { countUnreadNotifications, markNotificationsRead } from './notificationQueries';
import { getPreferences, updatePreferences } from './preferenceQueries';
import { replacePushToken } from './pushTokenQueries';

export const notificationRoutes = [
  defineRoute(notificationEndpoints.list, 'signedIn', (context, { viewer, query }) =>
    listNotifications(context, viewer.id, query),
  ),
  defineRoute(notificationEndpoints.countUnread, 'signedIn', ({ db }, { viewer }) =>
    countUnreadNotifications(db, viewer.id),
  ),
  defineRoute(notificationEndpoints.markRead, 'signedIn', ({ db }, { viewer, body }) =>
    markNotificationsRead(db, viewer.id, body.until),
  ),
  defineRoute(notificationEndpoints.getPreferences, 'signedIn', ({ db }, { viewer }) =>
    getPreferences(db, viewer.id),
  ),
  defineRoute(notificationEndpoints.updatePreferences, 'signedIn', ({ db }, { viewer, body }) =>
    updatePreferences(db, viewer.id, body),
  ),
  defineRoute(notificationEndpoints.registerPushToken, 'signedIn', ({ db }, { viewer, body }) =>
    replacePushToken(db, viewer.sessionId, body),
  ),
];
