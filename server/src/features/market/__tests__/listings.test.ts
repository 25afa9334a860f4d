import { randomUUID } from 'node:crypto';

import { listingEndpoints, listingSchema } from '@kelok/core';
import { addDays, subDays } from 'date-fns';
import { expect, test } from 'vitest';

import { createListing, LISTING_FIELDS } from '../../../../../dev/seed/factories/listings';
import { createPhoto } from '../../../../../dev/seed/factories/photos';
import { createListingThread } from '../../../../../dev/seed/factories/threads';
import { createUser } from '../../../../../dev/seed/factories/users';
import { startTestServer } from '../../../../test/startTestServer';

const { callApi, context, openSocket, listIds } = await startTestServer();
const EXACT_POSITION = { lat: 16.067812, lng: 108.220834 };

async function createInput(seller, overrides = {}) {
  const photo = await createPhoto(context, seller);
  return { ...LISTING_FIELDS, id: randomUUID(), photoIds: [photo.id], ...overrides };
}

async function createSellerWithListing(listingOverrides = {}, sellerOverrides = {}) {
  const seller = await createUser(context, sellerOverrides);
  const listing = await createListing(context, seller, listingOverrides);
  return { seller, listing, params: { listingId: listing.id } };
}

function setState(user, params, state) {
  return callApi(user, listingEndpoints.setState, { params, body: { state } });
}

function getStoredPosition(id) {
  return context.db('listings').where({ id }).first('lat', 'lng');
}

test('returns a price above 32 bits unchanged', async () => {
  const seller = await createUser(context);
  const input = await createInput(seller, { priceMinor: 2_500_000_000 });

  const { body } = await callApi(seller, listingEndpoints.create, { body: input });

  expect(listingSchema.parse(body).priceMinor).toBe(2_500_000_000);
});

test('stores a snapped position for a new listing', async () => {
  const seller = await createUser(context);
  const body = await createInput(seller, EXACT_POSITION);

  await callApi(seller, listingEndpoints.create, { body });

  expect(await getStoredPosition(body.id)).toEqual({ lat: 16.07, lng: 108.22 });
});

test('stores a snapped position for an edit', async () => {
  const { seller, params } = await createSellerWithListing();

  await callApi(seller, listingEndpoints.update, {
    params,
    body: await createInput(seller, EXACT_POSITION),
  });

  expect(await getStoredPosition(params.listingId)).toEqual({ lat: 16.07, lng: 108.22 });
});

test('stores one listing for concurrent requests with one id', async () => {
  const seller = await createUser(context);
  const body = await createInput(seller);

  await Promise.all([1, 2].map(() => callApi(seller, listingEndpoints.create, { body })));

  expect(await listIds(seller, listingEndpoints.listOwn)).toEqual([body.id]);
});

test.each([0, 6])('refuses a listing with %d photos', async (length) => {
  const seller = await createUser(context);
  const input = await createInput(seller, { photoIds: Array.from({ length }, () => randomUUID()) });

  const { body } = await callApi(seller, listingEndpoints.create, { body: input });

  expect(body.details.fields).toEqual(['photoIds']);
});

test("returns 404 for an edit of another rider's listing", async () => {
  const { params } = await createSellerWithListing();
  const stranger = await createUser(context);

  const { status } = await callApi(stranger, listingEndpoints.update, {
    params,
    body: await createInput(stranger),
  });

  expect(status).toBe(404);
});

test("returns 404 for a state change of another rider's listing", async () => {
  const { params } = await createSellerWithListing();

  expect((await setState(await createUser(context), params, 'sold')).status).toBe(404);
});

test.each([{ state: 'removed' }, { hidden: true }])(
  'returns a listing with %o to its seller only',
  async (overrides) => {
    const { seller, params } = await createSellerWithListing(overrides);
    const viewers = [seller, await createUser(context)];

    const responses = await Promise.all(
      viewers.map((user) => callApi(user, listingEndpoints.get, { params })),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 404]);
  },
);

test.each([
  ['reserved', 'sold', 'sold'],
  ['active', 'removed', 'removed'],
  ['removed', 'active', 'active'],
  ['reserved', 'active', 'reserved'],
])('from %s, a request for %s gives %s', async (state, requested, expected) => {
  const { seller, params } = await createSellerWithListing({ state });

  expect((await setState(seller, params, requested)).body.state).toBe(expected);
});

test.each([
  [6, false],
  [8, true],
])('relisting after %d days renews createdAt: %s', async (ageDays, isRenewed) => {
  const createdAt = subDays(context.clock.now(), ageDays);
  const { seller, params } = await createSellerWithListing({ state: 'sold', createdAt });

  const { body } = await setState(seller, params, 'active');

  expect(body.createdAt !== createdAt.toISOString()).toBe(isRenewed);
});

test.each([
  ['removed', 200],
  ['active', 403],
])("answers a suspended seller's request for %s with %d", async (state, expectedStatus) => {
  const suspension = { status: 'suspended', suspendedUntil: addDays(context.clock.now(), 1) };
  const { seller, params } = await createSellerWithListing({ state: 'sold' }, suspension);

  expect((await setState(seller, params, state)).status).toBe(expectedStatus);
});

test("sends thread_changed to a buyer's socket when the listing is sold", async () => {
  const { seller, listing, params } = await createSellerWithListing();
  const buyer = await createUser(context);
  const threadId = await createListingThread(context, buyer, listing);
  const socket = await openSocket(buyer);

  await setState(seller, params, 'sold');

  expect(await socket.waitForEvents('thread_changed')).toMatchObject([{ threadId }]);
});

test('lists a listing once after it is saved twice', async () => {
  const { params } = await createSellerWithListing();
  const buyer = await createUser(context);

  await Promise.all([1, 2].map(() => callApi(buyer, listingEndpoints.save, { params })));

  expect(await listIds(buyer, listingEndpoints.listSaved)).toEqual([params.listingId]);
});

test('omits an unsaved listing from the saved list', async () => {
  const { params } = await createSellerWithListing();
  const buyer = await createUser(context);
  await callApi(buyer, listingEndpoints.save, { params });

  await callApi(buyer, listingEndpoints.unsave, { params });

  expect(await listIds(buyer, listingEndpoints.listSaved)).toEqual([]);
});

test('omits a removed listing from the saved list', async () => {
  const { seller, params } = await createSellerWithListing();
  const buyer = await createUser(context);
  await callApi(buyer, listingEndpoints.save, { params });

  await setState(seller, params, 'removed');

  expect(await listIds(buyer, listingEndpoints.listSaved)).toEqual([]);
});
