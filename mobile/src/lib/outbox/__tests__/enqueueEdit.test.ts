import { expect, test } from '@jest/globals';
import { listingEndpoints } from '@kelok/core';

import { createListingOperation, updateListingOperation } from '@/lib/market/listingOperations';

import { createErrorReply } from '../../../../test/FakeApi';
import { createSignedInPhone, flushPromises } from '../../../../test/TestPhone';
import { enqueueEdit } from '../enqueueEdit';

const listingId = 'listing-1';
const operations = { create: createListingOperation, update: updateListingOperation };

function createEdit(title) {
  return { listingId, fields: { title }, photos: [] };
}

test.each(['create', 'update'])('repeats a refused %s with the edited content', async (name) => {
  const phone = await createSignedInPhone();
  const { outbox } = phone.accountRuntime;
  phone.api.setHandler(listingEndpoints[name], () => createErrorReply('photo_not_found'));
  await outbox.enqueue(operations[name], listingId, createEdit('Old'));
  await flushPromises();

  await enqueueEdit(outbox, operations, listingId, createEdit('New'));
  await flushPromises();

  const requests = phone.api.listRequests(listingEndpoints[name]);
  expect(requests.map(({ body }) => body.title)).toEqual(['Old', 'New']);
});
