import { listingEndpoints, offsetPosition } from '@kelok/core';
import { beforeEach, expect, test } from 'vitest';

import { createListing } from '../../../../../dev/seed/factories/listings';
import { createBlock } from '../../../../../dev/seed/factories/relationships';
import { createUser } from '../../../../../dev/seed/factories/users';
import { startTestServer } from '../../../../test/startTestServer';

const { callApi, context } = await startTestServer();
const CENTER = { lat: 16.06, lng: 108.21 };
const buyer = await createUser(context);
const seller = await createUser(context);

beforeEach(() => context.db('listings').delete());

async function createListings(overridesByTitle) {
  for (const [title, overrides] of Object.entries(overridesByTitle)) {
    await createListing(context, seller, { title, photos: [], ...overrides });
  }
}

function browseListings(query) {
  return callApi(buyer, listingEndpoints.browse, { query: { ...CENTER, radiusKm: 25, ...query } });
}

async function listTitles(query = {}) {
  const { body } = await browseListings(query);
  const titles = body.items.map(({ title }) => title);
  return body.nextCursor
    ? [...titles, ...(await listTitles({ ...query, cursor: body.nextCursor }))]
    : titles;
}

test.each([
  ['nearest', ['a', 'b', 'c']],
  ['newest', ['c', 'a', 'b']],
  ['lowestPrice', ['b', 'c', 'a']],
  ['highestPrice', ['a', 'c', 'b']],
])('sorts by %s', async (sort, expected) => {
  await createListings({
    a: { lat: 16.07, priceMinor: 2_500_000_001, createdAt: new Date(1_700_000_000_001) },
    b: { lat: 16.08, priceMinor: 900_000, createdAt: new Date(1_700_000_000_000) },
    c: { lat: 16.09, priceMinor: 2_500_000_000, createdAt: new Date(1_700_000_000_002) },
  });

  expect(await listTitles({ sort, currency: 'VND', limit: 2 })).toEqual(expected);
});

test.each(['nearest', 'newest', 'lowestPrice', 'highestPrice'])(
  'pages through tied listings once each by %s',
  async (sort) => {
    const tied = { createdAt: new Date() };
    await createListings({ a: tied, b: tied, c: tied, d: tied, e: tied });

    const titles = await listTitles({ sort, currency: 'VND', limit: 2 });

    expect(titles.sort()).toEqual(['a', 'b', 'c', 'd', 'e']);
  },
);

test('excludes a listing inside the bounding box and outside the radius', async () => {
  await createListings({
    inside: offsetPosition(CENTER, 17_500, 17_500),
    outside: offsetPosition(CENTER, 17_900, 17_900),
  });

  expect(await listTitles()).toEqual(['inside']);
});

test('includes both bounds of a price range', async () => {
  await createListings({
    below: { priceMinor: 999 },
    min: { priceMinor: 1000 },
    max: { priceMinor: 2000 },
    above: { priceMinor: 2001 },
  });

  const titles = await listTitles({
    currency: 'VND',
    minPriceMinor: 1000,
    maxPriceMinor: 2000,
    sort: 'lowestPrice',
  });

  expect(titles).toEqual(['min', 'max']);
});

test.each([{ category: 'gear' }, { condition: 'new' }, { currency: 'THB' }])(
  'filters by %o',
  async (filter) => {
    await createListings({ match: filter, other: {} });

    expect(await listTitles(filter)).toEqual(['match']);
  },
);

test.each([
  [{ maxPriceMinor: 5 }, 'currency'],
  [{ sort: 'lowestPrice' }, 'currency'],
  [{ currency: 'VND', minPriceMinor: 6, maxPriceMinor: 5 }, 'maxPriceMinor'],
  [{ lat: 91 }, 'lat'],
  [{ radiusKm: 501 }, 'radiusKm'],
])('refuses %o and names %s', async (query, field) => {
  const { body } = await browseListings(query);

  expect(body.details.fields).toEqual([field]);
});

test.each([
  ['da lat', 'Xe cổ Đà Lạt'],
  ['LẠT ĐÀ'.normalize('NFD'), 'Xe cổ Đà Lạt'],
  ['กันน็อค', 'ขายหมวกกันน็อค'],
  ['%', '99% new'],
  ['％', '99% new'],
  ['_', 'part_no'],
  ['\\', 'left\\right'],
  ["rider's?", "rider's?"],
])('finds only the match of "%s"', async (text, title) => {
  await createListings({ [title]: {}, other: {} });

  expect(await listTitles({ text })).toEqual([title]);
});

test.each(['placeName', 'description'])('searches %s', async (field) => {
  await createListings({ match: { [field]: 'Hội An' }, other: {} });

  expect(await listTitles({ text: 'hoi' })).toEqual(['match']);
});

test('excludes sold, removed and hidden listings', async () => {
  await createListings({
    reserved: { state: 'reserved' },
    sold: { state: 'sold' },
    removed: { state: 'removed' },
    hidden: { hidden: true },
  });

  expect(await listTitles()).toEqual(['reserved']);
});

test('excludes the listings of a seller who has blocked the viewer', async () => {
  const blocker = await createUser(context);
  await createListing(context, blocker);
  await createBlock(context, blocker, buyer);

  expect(await listTitles()).toEqual([]);
});
