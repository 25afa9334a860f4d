import { expect, test } from '@jest/globals';

import { createSession, createSignedInPhone } from '../../../test/TestPhone';

async function createPhoneWithDraft() {
  const phone = await createSignedInPhone();
  phone.accountRuntime.drafts.setDraft('post', { text: 'Unfinished' });
  return phone;
}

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
