import { beforeEach, expect, test } from '@jest/globals';
import { act } from '@testing-library/react-native';

import { createCommentOperation } from '@/lib/feed/commentOperations';
import { setLikedOperation } from '@/lib/feed/postOperations';
import { answerConfirmation, useConfirmationStore } from '@/store/confirmationStore';
import { useSettingsStore } from '@/store/settingsStore';

import { renderOnPhone } from '../../../../test/renderOnPhone';
import { createSignedInPhone, flushPromises } from '../../../../test/TestPhone';
import { usePushPermissionOffer } from '../usePushPermissionOffer';

function PermissionOffer() {
  usePushPermissionOffer();
  return null;
}

async function createPhone(notificationAccess = 'undetermined') {
  const phone = await createSignedInPhone();
  await phone.setState({ notificationAccess, isOnline: false });
  renderOnPhone(phone, <PermissionOffer />);
  return phone;
}

async function enqueueWrite(phone, operation = createCommentOperation) {
  await act(() => phone.accountRuntime.outbox.enqueue(operation, 'resource', {}));
  await act(flushPromises);
}

beforeEach(() => {
  useSettingsStore.setState({ hasOfferedPushes: false });
  answerConfirmation(false);
});

test('accepting the offer after a first comment grants the permission', async () => {
  const phone = await createPhone();
  await enqueueWrite(phone);

  answerConfirmation(true);
  await flushPromises();

  expect(await phone.services.notifier.getAccess()).toBe('granted');
});

test('a write that gets no answer brings no offer', async () => {
  await enqueueWrite(await createPhone(), setLikedOperation);

  expect(useConfirmationStore.getState().request).toBeNull();
});

test('a denied permission brings no offer', async () => {
  await enqueueWrite(await createPhone('denied'));

  expect(useConfirmationStore.getState().request).toBeNull();
});

test('a declined offer is not repeated', async () => {
  await enqueueWrite(await createPhone());
  answerConfirmation(false);

  await enqueueWrite(await createPhone());

  expect(useConfirmationStore.getState().request).toBeNull();
});
