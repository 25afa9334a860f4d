import { randomUUID } from 'node:crypto';

import { notificationEndpoints } from '@kelok/core';
import { describe, expect, test } from 'vitest';

import { createBlock } from '../../../../../dev/seed/factories/relationships';
import { createUser, createUsers } from '../../../../../dev/seed/factories/users';
import { startTestServer } from '../../../../test/startTestServer';
import { notifyRiders, pushToRiders, withdrawNotifications } from '../notificationService';
import { purgeNotificationsJob } from '../purgeNotificationsJob';

const { callApi, context, fakes, listNotifications } = await startTestServer();
const { db } = context;

async function createEvent(overrides = {}) {
  const [actor, recipient] = await createUsers(context, 2);
  const event = {
    type: 'like',
    actorId: actor.id,
    refId: randomUUID(),
    recipientIds: [recipient.id],
    ...overrides,
  };
  return { actor, recipient, event };
}

async function countUnread(user) {
  return (await callApi(user, notificationEndpoints.countUnread)).body.unreadCount;
}

function updatePreferences(user, body) {
  return callApi(user, notificationEndpoints.updatePreferences, { body });
}

describe('notifyRiders', () => {
  test('lists an unread notification with its actor', async () => {
    const { actor, recipient, event } = await createEvent({
      type: 'comment',
      detail: 'Nice\nroad',
    });

    await notifyRiders(context, db, event);

    expect(await listNotifications(recipient)).toMatchObject([
      {
        type: 'comment',
        refId: event.refId,
        detail: 'Nice road',
        read: false,
        actor: { username: actor.username },
      },
    ]);
  });

  test('lists a notification that has no actor', async () => {
    const { recipient, event } = await createEvent({ type: 'achievement', actorId: null });

    await notifyRiders(context, db, event);

    expect(await listNotifications(recipient)).toMatchObject([{ actor: null }]);
  });

  test.each([{}, { type: 'achievement', actorId: null }])(
    'stores concurrent repeats of %j once',
    async (overrides) => {
      const { recipient, event } = await createEvent(overrides);

      await Promise.all([1, 2, 3].map(() => notifyRiders(context, db, event)));

      expect(await listNotifications(recipient)).toHaveLength(1);
    },
  );

  test('leaves out the actor', async () => {
    const { actor, event } = await createEvent();

    await notifyRiders(context, db, { ...event, recipientIds: [actor.id] });

    expect(await listNotifications(actor)).toEqual([]);
  });

  test('shortens the detail between code points', async () => {
    const { recipient, event } = await createEvent({ detail: '🛵'.repeat(200) });

    await notifyRiders(context, db, event);

    expect((await listNotifications(recipient))[0].detail).toBe(`${'🛵'.repeat(139)}…`);
  });
});

test('pushToRiders stores nothing', async () => {
  const { recipient, event } = await createEvent({ type: 'message' });

  await pushToRiders(context, db, event);

  expect(await listNotifications(recipient)).toEqual([]);
});

describe('preferences', () => {
  test('an update changes only the named ones', async () => {
    const user = await createUser(context);
    await updatePreferences(user, { likes: false });

    const { body } = await updatePreferences(user, { offers: false });

    expect(body).toEqual({
      likes: false,
      comments: true,
      mentions: true,
      messages: true,
      offers: false,
      groupInvites: true,
      emergency: true,
    });
  });

  test('an unknown name is refused', async () => {
    expect((await updatePreferences(await createUser(context), { news: true })).status).toBe(400);
  });

  test('a type that is off is not listed', async () => {
    const { recipient, event } = await createEvent();
    await updatePreferences(recipient, { likes: false });

    await notifyRiders(context, db, event);

    expect(await listNotifications(recipient)).toEqual([]);
  });

  test('a type that requires an answer is listed while off', async () => {
    const { recipient, event } = await createEvent({ type: 'offer' });
    await updatePreferences(recipient, { offers: false });

    await notifyRiders(context, db, event);

    expect(await listNotifications(recipient)).toHaveLength(1);
  });
});

describe('visibility', () => {
  test('an event during a block does not appear after the block ends', async () => {
    const { actor, recipient, event } = await createEvent();
    await createBlock(context, recipient, actor);
    await notifyRiders(context, db, event);

    await db('blocks').where({ blockerId: recipient.id }).delete();

    expect(await listNotifications(recipient)).toEqual([]);
  });

  test.each([
    [
      'the recipient blocks the actor',
      ({ actor, recipient }) => createBlock(context, recipient, actor),
    ],
    [
      'the actor blocks the recipient',
      ({ actor, recipient }) => createBlock(context, actor, recipient),
    ],
    [
      'the actor is banned',
      ({ actor }) => db('users').where({ id: actor.id }).update({ status: 'banned' }),
    ],
  ])('a notification leaves the list and the count when %s', async (_name, hideActor) => {
    const { actor, recipient, event } = await createEvent();
    await notifyRiders(context, db, event);

    await hideActor({ actor, recipient });

    expect(await listNotifications(recipient)).toEqual([]);
    expect(await countUnread(recipient)).toBe(0);
  });
});

describe('withdrawNotifications', () => {
  test('removes only the matching notification', async () => {
    const { recipient, event } = await createEvent({ type: 'comment' });
    await notifyRiders(context, db, { ...event, sourceId: 'first' });
    await notifyRiders(context, db, { ...event, sourceId: 'second' });

    await withdrawNotifications(context, db, { refId: event.refId, sourceId: 'first' });

    expect(await listNotifications(recipient)).toMatchObject([{ sourceId: 'second' }]);
  });

  test('is undone when the event happens again', async () => {
    const { recipient, event } = await createEvent();
    await notifyRiders(context, db, event);
    await withdrawNotifications(context, db, { refId: event.refId });

    await notifyRiders(context, db, event);

    expect(await listNotifications(recipient)).toHaveLength(1);
  });
});

test('markRead leaves a newer notification unread', async () => {
  const { recipient, event } = await createEvent();
  await notifyRiders(context, db, event);
  const [seen] = await listNotifications(recipient);
  fakes.clock.advanceTime(1000);
  await notifyRiders(context, db, { ...event, refId: randomUUID() });

  await callApi(recipient, notificationEndpoints.markRead, { body: { until: seen.createdAt } });

  expect(await countUnread(recipient)).toBe(1);
});

test.each([
  [89, 1],
  [91, 0],
])('after %i days the purge leaves %i notifications', async (dayCount, expectedCount) => {
  const { recipient, event } = await createEvent();
  await notifyRiders(context, db, event);
  fakes.clock.advanceTime(dayCount * 86_400_000);

  await purgeNotificationsJob.handleJob(context, {});

  expect(await listNotifications(recipient)).toHaveLength(expectedCount);
});
