import { expect, test } from '@jest/globals';

import { buildTimeline } from '../buildTimeline';

function createMessage(sequence, senderId, sentAt = '2027-01-03T02:00:00.000Z') {
  return { id: `message-${sequence}`, sequence, senderId, sentAt };
}

/** Takes messages and returns rows oldest first, as the screen shows them to `sari`. */
function listRows(messages, { kind = 'direct', readReceipts = [], entries = [] } = {}) {
  const conversation = { thread: { kind }, messages: messages.toReversed(), readReceipts };
  return buildTimeline(conversation, entries, 'sari').reverse();
}

test('separates days at local midnight', () => {
  const rows = listRows([
    createMessage(1, 'minh', '2027-01-03T16:59:00.000Z'),
    createMessage(2, 'minh', '2027-01-03T17:00:00.000Z'),
  ]);

  expect(rows.map(({ type }) => type)).toEqual([
    'day',
    'message',
    'time',
    'day',
    'message',
    'time',
  ]);
});

test('splits a run where the read messages end', () => {
  const messages = [1, 2, 3].map((sequence) => createMessage(sequence, 'sari'));

  const rows = listRows(messages, { readReceipts: [{ userId: 'minh', sequence: 2 }] });

  expect(rows.filter(({ type }) => type === 'time')).toMatchObject([
    { key: 'time-message-2', isRead: true },
    { key: 'time-message-3', isRead: false },
  ]);
});

test("names the sender at the start of each other member's run in a group", () => {
  const messages = ['minh', 'minh', 'ploy', 'sari'].map((senderId, index) =>
    createMessage(index, senderId),
  );

  const rows = listRows(messages, { kind: 'group' }).filter(({ type }) => type === 'message');

  expect(rows.map(({ showsSender }) => showsSender)).toEqual([true, false, true, false]);
});

test('shows a message once when its event precedes the reply to its request', () => {
  const message = createMessage(1, 'sari');

  const rows = listRows([message], { entries: [{ payload: { id: message.id } }] });

  expect(rows.map(({ type }) => type)).toEqual(['day', 'message', 'time']);
});
