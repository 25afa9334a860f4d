import fc from 'fast-check';
import { expect, test } from 'vitest';

import { applyConversationEvent, applyThreadSync, getReadBy } from '../conversation';

function createMessage(sequence, fields = {}) {
  return { id: `message-${sequence}`, sequence, revision: sequence, senderId: 'sari', ...fields };
}

function createConversation(fields = {}) {
  return { revision: 0, messages: [], readReceipts: [], nextCursor: null, ...fields };
}

function applyMessages(conversation, messages) {
  return messages
    .map((message) => ({ type: 'message', message }))
    .reduce(applyConversationEvent, conversation);
}

function listSequences({ messages }) {
  return messages.map(({ sequence }) => sequence);
}

const sequencesArbitrary = fc.array(fc.integer({ min: 1, max: 8 }), { maxLength: 30 });

test('holds each message once and in order, whatever the order and repetition of events', () => {
  fc.assert(
    fc.property(sequencesArbitrary, (sequences) => {
      const messages = sequences.map((sequence) => createMessage(sequence));

      const conversation = applyMessages(createConversation(), messages);

      expect(listSequences(conversation)).toEqual([...new Set(sequences)].sort((a, b) => b - a));
    }),
  );
});

test('does not advance the revision past a missed event', () => {
  const conversation = applyMessages(createConversation(), [createMessage(1), createMessage(3)]);

  expect(conversation.revision).toBe(1);
});

test('keeps the answer to an offer when the offer arrives after it', () => {
  const pending = createMessage(1, { offer: { state: 'pending' } });
  const accepted = createMessage(1, { revision: 2, offer: { state: 'accepted' } });

  expect(applyMessages(createConversation(), [accepted, pending]).messages).toEqual([accepted]);
});

test('does not restore a removed message when its event is repeated', () => {
  const messageEvent = { type: 'message', message: createMessage(1) };
  const removalEvent = { type: 'message_removed', messageId: 'message-1', revision: 2 };

  const events = [messageEvent, removalEvent, messageEvent];

  expect(events.reduce(applyConversationEvent, createConversation()).messages).toEqual([]);
});

test('leaves out a changed message that is older than the loaded pages', () => {
  const stored = createConversation({
    revision: 50,
    messages: [createMessage(50)],
    nextCursor: 'a',
  });

  const conversation = applyMessages(stored, [createMessage(3, { revision: 51 })]);

  expect(listSequences(conversation)).toEqual([50]);
});

test('never moves a read receipt back', () => {
  const stored = createConversation({ readReceipts: [{ userId: 'minh', sequence: 5 }] });

  expect(applyConversationEvent(stored, { type: 'read', userId: 'minh', sequence: 4 })).toBe(
    stored,
  );
});

test.each([
  ['changes', [3, 1]],
  ['latest', [3]],
])('applies a sync with scope %s', (scope, expectedSequences) => {
  const stored = createConversation({
    revision: 2,
    messages: [createMessage(2), createMessage(1)],
  });
  const sync = { scope, messages: [createMessage(3)], removedMessageIds: ['message-2'] };

  expect(listSequences(applyThreadSync(stored, sync))).toEqual(expectedSequences);
});

test('derives readBy from the receipts of the other members', () => {
  const readReceipts = [
    { userId: 'sari', sequence: 9 },
    { userId: 'minh', sequence: 4 },
    { userId: 'ploy', sequence: 3 },
  ];

  expect(getReadBy(createMessage(4), readReceipts)).toEqual(['minh']);
});
