import { expect, test } from '@jest/globals';
import { createStore } from 'zustand';

import { FakeFileStore } from '../../../../dev/fakes/FakeFileStore';
import { INITIAL_PHONE_STATE } from '../../../../dev/fakes/phoneState';
import { AccountFileStore } from '../AccountFileStore';

test('eraseAll deletes a file whose move is in progress', async () => {
  const disk = new Map([['accounts/1/value.tmp', 'content']]);
  const state = createStore(() => INITIAL_PHONE_STATE);
  const files = new AccountFileStore(new FakeFileStore(state, disk), '1');

  await Promise.all([files.moveFile('value.tmp', 'value'), files.eraseAll()]);

  expect([...disk.keys()]).toEqual([]);
});
