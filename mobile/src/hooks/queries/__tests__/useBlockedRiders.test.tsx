import { randomUUID } from 'node:crypto';

import { expect, test } from '@jest/globals';
import { act } from '@testing-library/react-native';

import { setBlockedOperation } from '@/lib/riders/relationshipOperations';

import { renderHookOnPhone } from '../../../../test/renderOnPhone';
import { createSignedInPhone, flushPromises } from '../../../../test/TestPhone';
import { useBlockedRiders } from '../useRelationships';

const RIDER = { id: randomUUID(), username: 'budi', avatarUrl: null };
const BLOCK = { userId: RIDER.id, isBlocked: true, rider: RIDER };
const UNBLOCK = { userId: RIDER.id, isBlocked: false };

async function listBlockedOffline(changes) {
  const phone = await createSignedInPhone();
  await phone.setState({ isOnline: false });
  for (const change of changes) {
    await phone.accountRuntime.outbox.enqueue(setBlockedOperation, change.userId, change);
  }
  const { result } = renderHookOnPhone(phone, useBlockedRiders);
  await act(flushPromises);
  return result.current.riders;
}

test('lists a rider who was blocked offline', async () => {
  expect(await listBlockedOffline([BLOCK])).toEqual([RIDER]);
});

test('omits a rider who was blocked and unblocked offline', async () => {
  expect(await listBlockedOffline([BLOCK, UNBLOCK])).toEqual([]);
});
