import { afterEach, expect, jest, test } from '@jest/globals';
import { chatEndpoints } from '@kelok/core';
import { QueryObserver } from '@tanstack/react-query';

import { createErrorReply } from '../../../../test/FakeApi';
import { FakeThread } from '../../../../test/FakeThread';
import { createSignedInPhone, flushPromises } from '../../../../test/TestPhone';

let closeThread;
afterEach(() => closeThread());

async function openThread() {
  const phone = await createSignedInPhone();
  const { chat, queryClient } = phone.accountRuntime;
  const thread = new FakeThread(phone);
  const options = { ...chat.getConversationOptions(thread.id), retry: false };
  await flushPromises();
  closeThread = new QueryObserver(queryClient, options).subscribe(() => undefined);
  await flushPromises();
  return { phone, thread, chat };
}

function observeFeed({ accountRuntime }, queryFn) {
  const observer = new QueryObserver(accountRuntime.queryClient, { queryKey: ['feed'], queryFn });
  observer.subscribe(() => undefined);
  return observer;
}

async function replayEvents(phone, ...events) {
  phone.socketServer.replayEvents(...events);
  await flushPromises();
}

function createEventOfEachType(thread) {
  const [first, second, offer] = [
    thread.addMessage('one'),
    thread.addMessage('two'),
    thread.addOffer(),
  ];
  return [
    first,
    second,
    offer,
    thread.acceptOffer(offer),
    thread.removeMessage(first),
    thread.markReadByPeer(),
  ];
}

function expectInSync(chat, thread) {
  const { revision, messages, readReceipts } = JSON.parse(thread.createSyncReply({}).data);
  expect(chat.getConversation(thread.id)).toMatchObject({ revision, messages, readReceipts });
}

function listSyncRevisions(phone) {
  return phone.api.listRequests(chatEndpoints.syncThread).map(({ query }) => query.afterRevision);
}

test('applies each type of event with no request', async () => {
  const { phone, thread, chat } = await openThread();

  await replayEvents(phone, ...createEventOfEachType(thread));

  expectInSync(chat, thread);
  expect(listSyncRevisions(phone)).toEqual([undefined]);
});

test('ignores repeated events', async () => {
  const { phone, thread, chat } = await openThread();
  const events = createEventOfEachType(thread);

  await replayEvents(phone, ...events, ...events);

  expectInSync(chat, thread);
});

test('ends in sync when events arrive in reverse order', async () => {
  const { phone, thread, chat } = await openThread();

  await replayEvents(phone, ...createEventOfEachType(thread).reverse());

  expectInSync(chat, thread);
});

test.each([0, 1, 2, 3, 4, 5])(
  'fetches what it missed when the socket drops after %i events',
  async (count) => {
    const { phone, thread, chat } = await openThread();
    await replayEvents(phone, ...createEventOfEachType(thread).slice(0, count));
    phone.socketServer.dropSockets();
    await flushPromises();

    await phone.advanceTime(2000);

    expectInSync(chat, thread);
    expect(listSyncRevisions(phone)).toEqual([undefined, count]);
  },
);

test('fetches a message whose event was lost once a later event shows the gap', async () => {
  const { phone, thread, chat } = await openThread();
  thread.addMessage('lost');

  await replayEvents(phone, thread.addMessage('delivered'));

  expectInSync(chat, thread);
});

test('keeps a message that arrives while an older reply is in flight', async () => {
  const { phone, thread, chat } = await openThread();
  phone.api.setHandler(chatEndpoints.syncThread, async ({ query }) => {
    const reply = thread.createSyncReply(query);
    await replayEvents(phone, thread.addMessage('overtakes the reply'));
    return reply;
  });

  await phone.accountRuntime.queryClient.invalidateQueries();

  expect(chat.getConversation(thread.id).messages).toMatchObject([{ body: 'overtakes the reply' }]);
});

test('loads the thread in full after another feature invalidates it', async () => {
  const { phone } = await openThread();

  await phone.accountRuntime.queryClient.invalidateQueries();

  expect(listSyncRevisions(phone)).toEqual([undefined, undefined]);
});

test('still asks only for the changes after a failed sync', async () => {
  const { phone, chat } = await openThread();
  phone.api.setHandler(chatEndpoints.syncThread, () => createErrorReply('unavailable'));
  chat.catchUp();
  await flushPromises();

  chat.catchUp();
  await flushPromises();

  expect(listSyncRevisions(phone)).toEqual([undefined, 0, 0]);
});

test.each([
  ['has loaded', () => Promise.resolve(['post of the blocker'])],
  ['is still loading', () => new Promise(() => undefined)],
])('visibility_changed reloads a query that %s', async (_name, fetchFirstReply) => {
  const { phone } = await openThread();
  const feed = observeFeed(phone, jest.fn(async () => []).mockImplementationOnce(fetchFirstReply));
  await flushPromises();

  await replayEvents(phone, { type: 'visibility_changed' });

  expect(feed.getCurrentResult().data).toEqual([]);
});

test('reloads other queries when a sync shows a block whose event was missed', async () => {
  const { phone, thread, chat } = await openThread();
  const feed = observeFeed(phone, async () =>
    thread.sendRestriction ? [] : ['post of the blocker'],
  );
  await flushPromises();
  thread.sendRestriction = 'unavailable';

  chat.catchUp();
  await flushPromises();

  expect(feed.getCurrentResult().data).toEqual([]);
});
