import { expect, test } from '@jest/globals';

import { createSignedInPhone, flushPromises } from '../../../../test/TestPhone';

test('restores the last of several quick edits after a restart', async () => {
  const phone = await createSignedInPhone();
  for (const body of ['S', 'Sun', 'Sunday?'])
    phone.accountRuntime.messageDrafts.updateDraft('thread', { body });
  await flushPromises();

  await phone.restartApp();

  expect(phone.accountRuntime.messageDrafts.getDraft('thread').body).toBe('Sunday?');
});
