import { chatEndpoints } from '@kelok/core';
import { expect, test } from 'vitest';

import {
  createDirectThread,
  createGroupThread,
  createMessage,
} from '../../../../../dev/seed/factories/threads';
import { createUser, createUsers } from '../../../../../dev/seed/factories/users';
import { startChatServer } from './startChatServer';

const {
  openSocket,
  callApi,
  context,
  fakes,
  createPair,
  syncThread,
  listThreads,
  markRead,
  muteThread,
} = await startChatServer();

function openDirectThread(user, peer) {
  return callApi(user, chatEndpoints.openDirectThread, { params: { userId: peer.id } });
}

async function countUnreadThreads(user) {
  return (await callApi(user, chatEndpoints.countUnreadThreads)).body.threadCount;
}

test('gives two riders who open a chat with each other at once the same thread', async () => {
  const [sari, minh] = await createUsers(context, 2);

  const [first, second] = await Promise.all([
    openDirectThread(sari, minh),
    openDirectThread(minh, sari),
  ]);

  expect(first.status).toBe(200);
  expect(second).toEqual(first);
});

test('returns 403 for a thread with oneself', async () => {
  const user = await createUser(context);

  expect((await openDirectThread(user, user)).status).toBe(403);
});

test('does not list a thread before its first message', async () => {
  const { recipient } = await createPair();

  expect((await listThreads(recipient)).items).toEqual([]);
});

test('pages through threads from the one with the newest message', async () => {
  const user = await createUser(context);
  const expectedIds = [];
  for (let count = 0; count < 3; count++) {
    expectedIds.unshift(await createDirectThread(context, user, await createUser(context)));
    await createMessage(context, user, expectedIds[0]);
    fakes.clock.advanceTime(1000);
  }

  const first = await listThreads(user, { limit: 2 });
  const second = await listThreads(user, { cursor: first.nextCursor });

  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(expectedIds);
});

test("counts the other members' messages after the read position as unread", async () => {
  const { sender, recipient, threadId } = await createPair();
  for (const user of [sender, sender, recipient, sender])
    await createMessage(context, user, threadId);

  await markRead(recipient, threadId, 1);

  expect((await listThreads(recipient)).items).toMatchObject([
    { unreadCount: 2, peer: { id: sender.id } },
  ]);
});

test.each([
  ['read', (user, threadId) => markRead(user, threadId, 1)],
  ['muted', muteThread],
])('leaves a thread out of the badge once it is %s', async (_name, changeThread) => {
  const { sender, recipient, threadId } = await createPair();
  await createMessage(context, sender, threadId);
  const countBefore = await countUnreadThreads(recipient);

  await changeThread(recipient, threadId);

  expect([countBefore, await countUnreadThreads(recipient)]).toEqual([1, 0]);
});

test('does not mark a message as read before it is sent', async () => {
  const { sender, recipient, threadId } = await createPair();
  await markRead(recipient, threadId, 1000);

  await createMessage(context, sender, threadId);

  expect(await countUnreadThreads(recipient)).toBe(1);
});

test("sends a read receipt to the sender's socket", async () => {
  const { sender, recipient, threadId } = await createPair();
  const { sequence } = await createMessage(context, sender, threadId);
  const socket = await openSocket(sender);

  await markRead(recipient, threadId, sequence);

  expect(await socket.waitForEvents('read')).toEqual([
    { type: 'read', threadId, userId: recipient.id, sequence },
  ]);
});

test('lists the reader in readBy of each message up to the read position', async () => {
  const { sender, recipient, threadId } = await createPair();
  const { sequence } = await createMessage(context, sender, threadId);
  await createMessage(context, sender, threadId);

  await markRead(recipient, threadId, sequence);

  const expectedMessages = [{ readBy: [] }, { readBy: [recipient.id] }];
  const history = await callApi(sender, chatEndpoints.listMessages, { params: { threadId } });
  expect(history.body.items).toMatchObject(expectedMessages);
  expect((await syncThread(sender, threadId)).messages).toMatchObject(expectedMessages);
});

test('names both riders in memberIds of a direct thread', async () => {
  const { sender, recipient, threadId } = await createPair();

  expect((await syncThread(sender, threadId)).thread.memberIds).toEqual([sender.id, recipient.id]);
});

test('keeps a read position for each member of a group, and never moves it back', async () => {
  const [sari, minh, ploy] = await createUsers(context, 3);
  const threadId = await createGroupThread(context, [sari, minh, ploy]);
  await createMessage(context, sari, threadId);
  await createMessage(context, sari, threadId);

  await markRead(minh, threadId, 2);
  await markRead(minh, threadId, 1);
  await markRead(ploy, threadId, 1);

  expect((await syncThread(sari, threadId, 2)).readReceipts).toEqual([
    { userId: minh.id, sequence: 2 },
    { userId: ploy.id, sequence: 1 },
  ]);
});

test('forwards typing to the other members', async () => {
  const { sender, recipient, threadId } = await createPair();
  const socket = await openSocket(recipient);

  (await openSocket(sender)).sendEvent({ type: 'typing', threadId });

  expect(await socket.waitForEvents('typing')).toEqual([
    { type: 'typing', threadId, userId: sender.id, username: sender.username },
  ]);
});
