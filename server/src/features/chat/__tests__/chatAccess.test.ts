import { randomUUID } from 'node:crypto';

import { chatEndpoints, relationshipEndpoints } from '@kelok/core';
import { addDays } from 'date-fns';
import { expect, test } from 'vitest';

import { createListing } from '../../../../../dev/seed/factories/listings';
import {
  createBlock,
  createFollow,
  setPrivacy,
} from '../../../../../dev/seed/factories/relationships';
import {
  createGroupThread,
  createListingThread,
  createMessage,
} from '../../../../../dev/seed/factories/threads';
import { createUser, createUsers } from '../../../../../dev/seed/factories/users';
import { updateUser } from '../../account/userQueries';
import { startChatServer } from './startChatServer';

const { openSocket, callApi, context, createPair, sendMessage, syncThread, listThreads } =
  await startChatServer();

const SUSPENSION = { status: 'suspended', suspendedUntil: addDays(new Date(), 7) };

async function createListingPair() {
  const [buyer, seller] = await createUsers(context, 2);
  const threadId = await createListingThread(context, buyer, await createListing(context, seller));
  return { buyer, seller, threadId };
}

/** Events keep their order, so whatever was published earlier has arrived when this resolves. */
async function waitForEarlierEvents(socket, user) {
  context.realtime.publish(context.db, [user.id], { type: 'pong' });
  await socket.waitForEvents('pong');
}

test.each([
  ['syncThread', undefined],
  ['listMessages', undefined],
  ['sendMessage', { id: randomUUID(), body: 'Hello' }],
  ['markRead', { sequence: 1 }],
])('returns 404 from %s to a rider who is not a member', async (name, body) => {
  const { threadId } = await createPair();

  const { status } = await callApi(await createUser(context), chatEndpoints[name], {
    params: { threadId },
    body,
  });

  expect(status).toBe(404);
});

test('refuses typing from a rider who is not a member', async () => {
  const { threadId } = await createPair();
  const socket = await openSocket(await createUser(context));

  socket.sendEvent({ type: 'typing', threadId });

  expect(await socket.waitForEvents('error')).toMatchObject([{ code: 'not_found' }]);
});

test('refuses messages and typing from a suspended rider', async () => {
  const { sender, threadId } = await createPair();
  await updateUser(context.db, sender.id, SUSPENSION);
  const socket = await openSocket(sender);

  socket.sendEvent({ type: 'typing', threadId });

  expect((await sendMessage(sender, threadId)).body.code).toBe('account_suspended');
  expect(await socket.waitForEvents('error')).toMatchObject([{ code: 'account_suspended' }]);
});

test('accepts a message from a follower when messagesFrom is followers', async () => {
  const { sender, recipient, threadId } = await createPair();
  await setPrivacy(context, recipient, { messagesFrom: 'followers' });
  await createFollow(context, sender, recipient);

  expect((await sendMessage(sender, threadId)).status).toBe(200);
});

test('refuses a message from a rider who is only followed when messagesFrom is followers', async () => {
  const { sender, recipient, threadId } = await createPair();
  await setPrivacy(context, recipient, { messagesFrom: 'followers' });
  await createFollow(context, recipient, sender);

  expect((await sendMessage(sender, threadId)).body.code).toBe('sending_disabled');
  expect((await syncThread(sender, threadId)).sendRestriction).toBe('followers_only');
});

test('exempts a listing thread from messagesFrom', async () => {
  const { buyer, seller, threadId } = await createListingPair();
  await setPrivacy(context, seller, { messagesFrom: 'followers' });

  expect((await sendMessage(buyer, threadId)).status).toBe(200);
});

test('refuses messages in both directions after a block, also in a listing thread', async () => {
  const { buyer, seller, threadId } = await createListingPair();
  await createBlock(context, seller, buyer);

  const replies = [await sendMessage(buyer, threadId), await sendMessage(seller, threadId)];

  expect(replies.map(({ body }) => body.code)).toEqual(['sending_disabled', 'sending_disabled']);
});

test("opens a blocked thread with sending disabled and without the other rider's messages", async () => {
  const { sender: blocker, recipient: blocked, threadId } = await createPair();
  await createMessage(context, blocker, threadId);

  await createBlock(context, blocker, blocked);

  expect(await syncThread(blocked, threadId)).toMatchObject({
    sendRestriction: 'unavailable',
    messages: [],
  });
  expect((await syncThread(blocker, threadId)).sendRestriction).toBe('blocked_by_viewer');
});

test.each([
  [['block'], 1],
  [['block', 'block'], 1],
  [['block', 'unblock'], 2],
  [['unblock'], 0],
])("after %j, the other rider's socket has %i visibility_changed", async (names, expectedCount) => {
  const { sender, recipient } = await createPair();
  const socket = await openSocket(recipient);

  for (const name of names) {
    await callApi(sender, relationshipEndpoints[name], { params: { userId: recipient.id } });
  }

  await waitForEarlierEvents(socket, recipient);
  expect(socket.listEvents('visibility_changed')).toHaveLength(expectedCount);
});

test('returns 404 for a new thread across a block', async () => {
  const [blocker, blocked] = await createUsers(context, 2);
  await createBlock(context, blocker, blocked);

  const { status } = await callApi(blocked, chatEndpoints.openDirectThread, {
    params: { userId: blocker.id },
  });

  expect(status).toBe(404);
});

test('confirms a repeated message that was stored before a block', async () => {
  const { sender, recipient, threadId } = await createPair();
  const { id, body } = await createMessage(context, sender, threadId);
  await createBlock(context, recipient, sender);

  expect((await sendMessage(sender, threadId, { id, body })).status).toBe(200);
});

test('removes the thread with a banned rider from the list', async () => {
  const { sender, recipient, threadId } = await createPair();
  await createMessage(context, sender, threadId);

  await updateUser(context.db, sender.id, { status: 'banned' });

  expect((await listThreads(recipient)).items).toEqual([]);
});

test('deletes a direct thread together with either rider', async () => {
  const { sender, recipient, threadId } = await createPair();
  await createMessage(context, sender, threadId);

  await context.db('users').where({ id: recipient.id }).delete();

  expect(await context.db('messages').where({ threadId })).toEqual([]);
});

test.each([
  ['blocks the sender', (member, sender) => createBlock(context, member, sender)],
  ['is removed', (member) => context.db('thread_members').where({ userId: member.id }).delete()],
])('sends no group message to the open socket of a member who %s', async (_name, excludeMember) => {
  const [sender, member] = await createUsers(context, 2);
  const threadId = await createGroupThread(context, [sender, member]);
  const socket = await openSocket(member);
  await excludeMember(member, sender);

  await createMessage(context, sender, threadId);

  await waitForEarlierEvents(socket, member);
  expect(socket.listEvents('message')).toEqual([]);
});
