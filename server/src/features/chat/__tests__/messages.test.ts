import { randomUUID } from 'node:crypto';

import { chatEndpoints, MAX_MESSAGE_LENGTH, parsePhotoUrl, threadSyncSchema } from '@kelok/core';
import { expect, test } from 'vitest';

import { createPhoto } from '../../../../../dev/seed/factories/photos';
import { createPushToken } from '../../../../../dev/seed/factories/pushTokens';
import { createMessage } from '../../../../../dev/seed/factories/threads';
import { setMessageHidden } from '../setMessageHidden';
import { startChatServer } from './startChatServer';

const { openSocket, callApi, context, fakes, createPair, sendMessage, syncThread, muteThread } =
  await startChatServer();

function listPushJobs(threadId) {
  return context.db('pgboss.job').whereRaw(`data #>> '{key,refId}' = ?`, [threadId]);
}

function setHidden({ id }, hidden) {
  return context.db.transaction((transaction) =>
    setMessageHidden(context, transaction, id, hidden),
  );
}

test("delivers a message to the recipient's socket", async () => {
  const { sender, recipient, threadId } = await createPair();
  const socket = await openSocket(recipient);

  const { body: message } = await sendMessage(sender, threadId, {
    body: '🏍'.repeat(MAX_MESSAGE_LENGTH),
  });

  expect(await socket.waitForEvents('message')).toEqual([{ type: 'message', threadId, message }]);
});

test('pushes the text to the recipient', async () => {
  const { sender, recipient, threadId } = await createPair();
  await createPushToken(context, recipient);

  await sendMessage(sender, threadId, { body: 'Coffee at six?' });

  await expect
    .poll(() => fakes.push.listMessages(recipient.id))
    .toMatchObject([{ title: sender.username, body: 'Coffee at six?' }]);
});

test('enqueues no push for a muted thread', async () => {
  const { sender, recipient, threadId } = await createPair();
  await createPushToken(context, recipient);
  await muteThread(recipient, threadId);

  await sendMessage(sender, threadId);

  expect(await listPushJobs(threadId)).toEqual([]);
});

test('gives one message, one push and two successes for an id that is sent twice at once', async () => {
  const { sender, recipient, threadId } = await createPair();
  await createPushToken(context, recipient);
  const content = { id: randomUUID(), body: 'Hello' };

  const replies = await Promise.all([1, 2].map(() => sendMessage(sender, threadId, content)));

  expect(replies[1]).toEqual({ status: 200, body: replies[0].body });
  expect((await syncThread(recipient, threadId)).messages).toMatchObject([replies[0].body]);
  expect(await listPushJobs(threadId)).toHaveLength(1);
});

test("returns 403 for the id of another rider's message", async () => {
  const { sender, recipient, threadId } = await createPair();
  const { id } = await createMessage(context, sender, threadId);

  expect((await sendMessage(recipient, threadId, { id, body: 'Hello' })).status).toBe(403);
});

test('numbers concurrent messages without a gap', async () => {
  const { sender, recipient, threadId } = await createPair();
  const senders = [sender, recipient, sender, recipient, sender, recipient];

  const replies = await Promise.all(senders.map((user) => sendMessage(user, threadId)));

  expect(replies.map(({ body }) => body.sequence).sort()).toEqual([1, 2, 3, 4, 5, 6]);
});

test.each([
  ['only white space', { body: ' \n' }],
  ['a body past the limit', { body: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) }],
  ['both a body and an offer', { body: 'Deal?', offer: { amountMinor: 1, currency: 'VND' } }],
])('returns 400 for %s', async (_name, content) => {
  const { sender, threadId } = await createPair();

  const { body } = await sendMessage(sender, threadId, content);

  expect(body).toMatchObject({ code: 'invalid_request', details: { fields: ['body'] } });
});

test('attaches a photo that the sender uploaded', async () => {
  const { sender, threadId } = await createPair();
  const photo = await createPhoto(context, sender);

  const { body } = await sendMessage(sender, threadId, { photoId: photo.id });

  expect(parsePhotoUrl(body.photoUrl).id).toBe(photo.id);
});

test("refuses another rider's photo", async () => {
  const { sender, recipient, threadId } = await createPair();
  const photo = await createPhoto(context, recipient);

  const { body } = await sendMessage(sender, threadId, { photoId: photo.id });

  expect(body.code).toBe('photo_not_found');
});

test('pages back from the newest messages to the first', async () => {
  const { sender, recipient, threadId } = await createPair();
  const expected = [];
  for (let count = 0; count < 35; count++)
    expected.unshift(await createMessage(context, sender, threadId));

  const { messages, nextCursor: cursor } = await syncThread(recipient, threadId);
  const { body: page } = await callApi(recipient, chatEndpoints.listMessages, {
    params: { threadId },
    query: { cursor },
  });

  expect([...messages, ...page.items]).toMatchObject(expected);
  expect(page.nextCursor).toBeNull();
});

test('returns only the changes after a revision', async () => {
  const { sender, recipient, threadId } = await createPair();
  const seen = await createMessage(context, sender, threadId);
  const missed = await createMessage(context, sender, threadId);

  const sync = threadSyncSchema.parse(await syncThread(recipient, threadId, seen.revision));

  expect(sync).toMatchObject({ scope: 'changes', revision: 2, messages: [missed] });
});

test('replaces a copy whose revision is ahead of the server, as after a restored backup', async () => {
  const { recipient, threadId } = await createPair();

  expect((await syncThread(recipient, threadId, 7)).scope).toBe('latest');
});

test('tells an open socket and a later sync that a message was hidden', async () => {
  const { sender, recipient, threadId } = await createPair();
  const message = await createMessage(context, sender, threadId);
  const socket = await openSocket(recipient);

  await setHidden(message, true);

  expect(await socket.waitForEvents('message_removed')).toMatchObject([{ messageId: message.id }]);
  expect(await syncThread(recipient, threadId, 1)).toMatchObject({
    messages: [],
    removedMessageIds: [message.id],
    thread: { lastMessage: null, unreadCount: 0 },
  });
});

test('shows a hidden message to its sender, marked as hidden', async () => {
  const { sender, threadId } = await createPair();

  await setHidden(await createMessage(context, sender, threadId), true);

  expect((await syncThread(sender, threadId, 1)).messages).toMatchObject([{ hidden: true }]);
});

test('returns a restored message as a change, in its old position', async () => {
  const { sender, recipient, threadId } = await createPair();
  const message = await createMessage(context, sender, threadId);
  await setHidden(message, true);

  await setHidden(message, false);

  expect((await syncThread(recipient, threadId, 2)).messages).toMatchObject([
    { ...message, revision: 3 },
  ]);
});
