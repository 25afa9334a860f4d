import { beforeEach, expect, jest, test } from '@jest/globals';
import { chatEndpoints, offerEndpoints } from '@kelok/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { StorageError } from '@/storage/AccountFileStore';

import { createErrorReply } from '../../../../test/FakeApi';
import { FakeThread } from '../../../../test/FakeThread';
import { renderOnPhone } from '../../../../test/renderOnPhone';
import { createSignedInPhone, flushPromises } from '../../../../test/TestPhone';
import { MessageRow } from '../MessageRow';
import { ThreadPage } from '../ThreadPage';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
// FlatList updates itself from a timer, which on a real clock can fire outside `act`.
jest.useFakeTimers();
const renderRow = jest.spyOn(MessageRow, 'type');

function setKeyboardVisible(isVisible) {
  useKeyboardState.mockImplementation((selector) => selector({ isVisible }));
}

beforeEach(() => {
  useIsFocused.mockReturnValue(true);
  setKeyboardVisible(false);
});

const LIST_BATCHING_PERIOD_MS = 50;
const LISTING = { title: 'Top box', priceMinor: 900_000, currency: 'VND', state: 'active' };

/** Also runs the timers by which React Query notifies its observers and FlatList adds rows. */
function runAction(action) {
  return act(async () => {
    await action();
    await jest.advanceTimersByTimeAsync(LIST_BATCHING_PERIOD_MS);
  });
}

async function openThread(listing = null) {
  const phone = await createSignedInPhone();
  const thread = new FakeThread(phone);
  thread.listing = listing;
  for (const body of ['one', 'two', 'three']) thread.addMessage(body, { sender: thread.self });
  await flushPromises();
  renderOnPhone(phone, <ThreadPage threadId={thread.id} />);
  await runAction(flushPromises);
  const replayEvent = (event) => runAction(() => phone.socketServer.replayEvents(event));
  return { phone, thread, replayEvent };
}

function listReadSequences(phone) {
  return phone.api.listRequests(chatEndpoints.markRead).map(({ body }) => body.sequence);
}

function createTypingEvent({ id: threadId, peer }) {
  return { type: 'typing', threadId, userId: peer.id, username: peer.username };
}

function typeText(text) {
  return runAction(() => fireEvent.changeText(screen.getByLabelText('Message'), text));
}

test('renders one message row for an incoming message', async () => {
  const { thread, replayEvent } = await openThread();
  renderRow.mockClear();

  await replayEvent(thread.addMessage('four'));

  expect(renderRow.mock.calls.map(([props]) => props.message.body)).toEqual(['four']);
});

test('marks a message from the background as read only on return to the foreground', async () => {
  const { phone, thread } = await openThread();
  await runAction(() => phone.setState({ isForeground: false }));
  await runAction(() => phone.accountRuntime.chat.applyEvent(thread.addMessage('four')));
  const sequencesInBackground = listReadSequences(phone);

  await runAction(() => phone.setState({ isForeground: true }));

  expect([sequencesInBackground, listReadSequences(phone)]).toEqual([[], [4]]);
});

test('does not mark a message as read beneath another screen', async () => {
  useIsFocused.mockReturnValue(false);
  const { phone, thread, replayEvent } = await openThread();

  await replayEvent(thread.addMessage('four'));

  expect(listReadSequences(phone)).toEqual([]);
});

test('shows typing for 5 s after the last event', async () => {
  const { phone, thread, replayEvent } = await openThread();
  await replayEvent(createTypingEvent(thread));
  expect(screen.getByText('typing…')).toBeOnTheScreen();

  await runAction(() => phone.advanceTime(5000));

  expect(screen.queryByText('typing…')).toBeNull();
});

test('ends typing when the message arrives', async () => {
  const { thread, replayEvent } = await openThread();
  await replayEvent(createTypingEvent(thread));

  await replayEvent(thread.addMessage('four'));

  expect(screen.queryByText('typing…')).toBeNull();
});

test('sends one typing event for quick keystrokes', async () => {
  const { phone } = await openThread();

  for (const text of ['S', 'Su', 'Sun']) await typeText(text);

  expect(phone.socketServer.receivedEvents.filter(({ type }) => type === 'typing')).toHaveLength(1);
});

test('keeps a refused message on screen with its reason', async () => {
  const { phone } = await openThread();
  phone.api.setHandler(chatEndpoints.sendMessage, () => createErrorReply('sending_disabled'));
  await typeText('Sunday?');

  await runAction(() => fireEvent.press(screen.getByRole('button', { name: 'Send' })));

  expect(screen.getByText('Sunday?')).toBeOnTheScreen();
  expect(screen.getByText('You can’t send messages to this rider.')).toBeOnTheScreen();
});

test('disables Send and keeps the text past the length limit', async () => {
  await openThread();

  await typeText('a'.repeat(2001));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByDisplayValue('a'.repeat(2001))).toBeOnTheScreen();
});

test('returns the text to the composer when the outbox cannot store it', async () => {
  const { phone } = await openThread();
  await typeText('Sunday?');
  jest
    .spyOn(phone.accountRuntime.outbox, 'enqueue')
    .mockRejectedValue(new StorageError('disk is full'));

  await runAction(() => fireEvent.press(screen.getByRole('button', { name: 'Send' })));

  expect(screen.getByDisplayValue('Sunday?')).toBeOnTheScreen();
});

test('restores the draft when the thread opens again', async () => {
  const { phone, thread } = await openThread();
  await typeText('Sunday?');
  screen.unmount();

  renderOnPhone(phone, <ThreadPage threadId={thread.id} />);
  await runAction(flushPromises);

  expect(screen.getByDisplayValue('Sunday?')).toBeOnTheScreen();
});

test('removes the composer as soon as a block is reported', async () => {
  const { thread, replayEvent } = await openThread();
  thread.sendRestriction = 'unavailable';

  await replayEvent({ type: 'visibility_changed' });

  expect(screen.getByText('You can’t send messages to minh.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('shows the state of the listing as soon as its change is reported', async () => {
  const { thread, replayEvent } = await openThread(LISTING);
  thread.listing = { ...LISTING, state: 'sold' };

  await replayEvent({ type: 'thread_changed', threadId: thread.id });

  expect(screen.getByText('Sold')).toBeOnTheScreen();
});

test('keeps an offer pending while the answer has no reply', async () => {
  const { phone, thread, replayEvent } = await openThread(LISTING);
  phone.api.setHandler(offerEndpoints.answer, () => new Promise(() => undefined));
  await replayEvent(thread.addOffer());

  await runAction(() => fireEvent.press(screen.getByRole('button', { name: 'Accept' })));

  expect(screen.getByText('Sending your answer…')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test.each([
  ['hides', 640, true, 0],
  ['shows', 640, false, 1],
  ['shows', 844, true, 1],
])(
  '%s the listing at a height of %i with isKeyboardVisible %s',
  async (_verb, height, isKeyboardVisible, expectedCount) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), height } });
    setKeyboardVisible(isKeyboardVisible);

    await openThread(LISTING);

    expect(screen.queryAllByText(LISTING.title)).toHaveLength(expectedCount);
  },
);
