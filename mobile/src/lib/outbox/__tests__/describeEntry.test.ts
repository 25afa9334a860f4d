import { expect, test } from '@jest/globals';

import { i18n } from '@/i18n/i18n';

import { findEntryText, getOperationLabelKey } from '../describeEntry';
import { OUTBOX_OPERATIONS } from '../outboxOperations';

test('every operation has a label', () => {
  const labelKeys = OUTBOX_OPERATIONS.map(({ type }) => getOperationLabelKey(type));

  expect(labelKeys.filter((key) => !i18n.exists(key))).toEqual([]);
});

test.each([
  [{ id: 'id', title: 'Hai Van Pass' }, 'Hai Van Pass'],
  [{ rideId: 'id', fields: { title: 'Lagoon run' } }, 'Lagoon run'],
  [{ userId: 'id', isFollowing: true }, undefined],
  [{ text: '', photos: [{ name: 'photo.jpg' }] }, undefined],
])('the text of payload %j is %j', (payload, expected) => {
  expect(findEntryText({ payload })).toBe(expected);
});
