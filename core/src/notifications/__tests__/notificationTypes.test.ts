import { expect, test } from 'vitest';

import { ACTOR_PLACEHOLDER, NOTIFICATION_TEXTS } from '../notificationTexts';
import { buildNotificationPath, NOTIFICATION_TYPES } from '../notificationTypes';

test.each(NOTIFICATION_TYPES)(
  'every language of %s names the actor as often as English',
  (type) => {
    const partCounts = Object.values(NOTIFICATION_TEXTS[type]).map(
      (text) => text.split(ACTOR_PLACEHOLDER).length,
    );

    expect(new Set(partCounts).size).toBe(1);
  },
);

test.each([
  ['mention', '/post/abc'],
  ['follow', '/rider/abc'],
  ['offer_accepted', '/messages/abc'],
])('%s opens %s', (type, expectedPath) => {
  expect(buildNotificationPath({ type, refId: 'abc' })).toBe(expectedPath);
});
