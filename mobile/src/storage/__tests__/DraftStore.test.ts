import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSession, createSignedInPhone, flushPromises } from '../../../test/TestPhone';

async function createPhoneWithDraft() {
  const phone = await createSignedInPhone();
  phone.accountRuntime.drafts.setDraft('post', { text: 'Unfinished' });
  return phone;
}

async function createPhoneWithUnsavedDraft() {
  const phone = await createSignedInPhone();
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  phone.accountRuntime.drafts.setDraft('post', { text: 'Unfinished' });
  await flushPromises();
  return phone;
}

test('a failed write is reported', async () => {
  const phone = await createPhoneWithUnsavedDraft();

  expect(phone.accountRuntime.drafts.writeStatus.getState().isSaved).toBe(false);
});

test('the next successful write clears a failure', async () => {
  const phone = await createPhoneWithUnsavedDraft();

  phone.accountRuntime.drafts.setDraft('post', { text: 'Finished' });
  await flushPromises();

  expect(phone.accountRuntime.drafts.writeStatus.getState().isSaved).toBe(true);
});

test('a draft survives a restart', async () => {
  const phone = await createPhoneWithDraft();

  await phone.restartApp();

  expect(phone.accountRuntime.drafts.store.getState()).toEqual({ post: { text: 'Unfinished' } });
});

test('sign-out erases drafts', async () => {
  const phone = await createPhoneWithDraft();
  const { accountId } = phone.accountRuntime;

  await phone.session.signOut();
  await phone.session.signIn(createSession(accountId));

  expect(phone.accountRuntime.drafts.store.getState()).toEqual({});
});
