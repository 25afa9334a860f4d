import { expect, test } from '@jest/globals';
import { listingEndpoints } from '@kelok/core';

import { createErrorReply } from '../../../../test/FakeApi';
import { createSignedInPhone, flushPromises } from '../../../../test/TestPhone';
import { createListingOperation, updateListingOperation } from '../listingOperations';
import { saveListingEdit } from '../saveListingEdit';

const listingId = 'listing-1';

test.each([
  ['create', createListingOperation],
  ['update', updateListingOperation],
])('repeats a refused %s with the edited content', async (name, operation) => {
  const phone = await createSignedInPhone();
  const { outbox } = phone.accountRuntime;
  phone.api.setHandler(listingEndpoints[name], () => createErrorReply('photo_not_found'));
  await outbox.enqueue(operation, listingId, { listingId, fields: { title: 'Old' }, photos: [] });
  await flushPromises();

  await saveListingEdit(outbox, listingId, { fields: { title: 'New' }, photos: [] });
  await flushPromises();

  const requests = phone.api.listRequests(listingEndpoints[name]);
  expect(requests.map(({ body }) => body.title)).toEqual(['Old', 'New']);
});
