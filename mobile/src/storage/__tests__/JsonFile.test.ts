import { expect, test } from '@jest/globals';
import { z } from 'zod';
import { createStore } from 'zustand';

import { FakeFileStore } from '../../../../dev/fakes/FakeFileStore';
import { INITIAL_PHONE_STATE } from '../../../../dev/fakes/phoneState';
import { JsonFile } from '../JsonFile';

test.each([
  ['during the first write', { 'value.tmp': '["ne' }, null],
  ['during a later write', { value: '["old"]', 'value.tmp': '["ne' }, ['old']],
  ['between the deletion and the move', { 'value.tmp': '["new"]' }, ['new']],
])('reads a whole value after a kill %s', async (_moment, contents, expected) => {
  const files = new FakeFileStore(
    createStore(() => INITIAL_PHONE_STATE),
    new Map(Object.entries(contents)),
  );

  expect(await new JsonFile(files, 'value', z.array(z.string())).read()).toEqual(expected);
});
