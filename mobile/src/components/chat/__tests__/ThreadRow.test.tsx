import { expect, jest, test } from '@jest/globals';
import { chatEndpoints } from '@kelok/core';
import { screen } from '@testing-library/react-native';

import { useThreadList } from '@/hooks/queries/useThreads';

import { FakeThread } from '../../../../test/FakeThread';
import { renderOnPhone } from '../../../../test/renderOnPhone';
import { createSignedInPhone, flushPromises } from '../../../../test/TestPhone';
import { ThreadRow } from '../ThreadRow';

jest.mock('expo-router', () => ({}));
const renderRow = jest.spyOn(ThreadRow, 'type');

function ThreadRows() {
  return useThreadList().threads.map((thread) => <ThreadRow key={thread.id} thread={thread} />);
}

async function receiveMessageInLastThread() {
  const phone = await createSignedInPhone();
  const threads = [new FakeThread(phone), new FakeThread(phone), new FakeThread(phone)];
  for (const thread of threads) thread.addMessage('Hello');
  const items = threads.map((thread) => thread.getSummary());
  phone.api.setResponse(chatEndpoints.listThreads, { items, nextCursor: null });
  await flushPromises();
  renderOnPhone(phone, <ThreadRows />);
  await screen.findAllByText('Hello');
  renderRow.mockClear();

  phone.socketServer.replayEvents(threads[2].addMessage('Sunday?'));
  await screen.findByText('Sunday?');
  return threads[2];
}

test('moves the thread of an incoming message to the top, as unread', async () => {
  await receiveMessageInLastThread();

  expect(screen.getAllByRole('button')[0]).toHaveAccessibleName('minh, 1 unread, Sunday?');
});

test('renders one thread row for an incoming message', async () => {
  const thread = await receiveMessageInLastThread();

  expect(renderRow.mock.calls.map(([props]) => props.thread.id)).toEqual([thread.id]);
});
