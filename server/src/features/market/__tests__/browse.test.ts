import { listingEndpoints, offsetPosition } from '@kelok/core';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { createListing } from '../../../../../dev/seed/factories/listings';
import { createBlock } from '../../../../../dev/seed/factories/relationships';
import { createUser } from '../../../../../dev/seed/factories/users';
import { startTestServer } from '../../../../test/startTestServer';
import { SCAN_ROW_COUNT } from '../browseQueries';

const { callApi, context } = await startTestServer();
const CENTER = { lat: 16.06, lng: 108.21 };
const buyer = await createUser(context);
const seller = await createUser(context);
const FILLER_TITLE = '-';

beforeEach(() => context.db('listings').whereNot({ title: FILLER_TITLE }).delete());

/** Inserts listings at the centre that no text of these tests matches. */
async function insertFillerListings(count) {
  await context.db.raw(
    `insert into listings (id, "sellerId", title, category, condition, "priceMinor", currency,
       lat, lng, "placeName", "createdAt", photos)
     select gen_random_uuid(), :sellerId, :title, 'motorcycles', 'used', 1000, 'VND',
       :lat, :lng, '', now(), '[]'
     from generate_series(1, :count)`,
    { ...CENTER, sellerId: seller.id, title: FILLER_TITLE, count },
  );
}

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

describe.each([
  ['few listings, which it scans', 0],
  ['many listings, for which it needs the text index', SCAN_ROW_COUNT],
])('a text search among %s', (_description, fillerCount) => {
  beforeAll(() => insertFillerListings(fillerCount));
  afterAll(() => context.db('listings').delete());

  test.each([
    ['da lat', 'Xe cổ Đà Lạt'],
    ['LẠT ĐÀ'.normalize('NFD'), 'Xe cổ Đà Lạt'],
    ['กันน็อค', 'ขายหมวกกันน็อค'],
    ['rr', 'CBR250RR'],
    ['z', 'Z900'],
    ['🔥', 'Sale🔥'],
    ['1½', '1½ years old'],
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

  test('excludes a listing that has the trigrams of a word but not the word', async () => {
    await createListings({ vespa: {}, 'vesp spa': {} });

    expect(await listTitles({ text: 'vespa' })).toEqual(['vespa']);
  });

  test('ignores a word that normalizes to nothing', async () => {
    await createListings({ vespa: {} });

    expect(await listTitles({ text: 'vespa \u0301' })).toEqual(['vespa']);
  });

  test.each([{ category: 'motorcycles' }, { condition: 'used' }, { currency: 'VND' }])(
    'filters by %o',
    async (filter) => {
      await createListings({
        'vespa match': {},
        'vespa other': { category: 'gear', condition: 'new', currency: 'THB' },
      });

      expect(await listTitles({ text: 'vespa', ...filter })).toEqual(['vespa match']);
    },
  );

  test('pages from the cheapest matches to the most expensive one', async () => {
    await createListings({
      'vespa c': { priceMinor: 90_000_000 },
      'vespa a': { priceMinor: 1 },
      'vespa b': { priceMinor: 2 },
    });

    const titles = await listTitles({
      text: 'vespa',
      sort: 'lowestPrice',
      currency: 'VND',
      limit: 1,
    });

    expect(titles).toEqual(['vespa a', 'vespa b', 'vespa c']);
  });

  test('finds matches in every direction at the largest radius', async () => {
    await createListings({
      'vespa a': offsetPosition(CENTER, 0, 460_000),
      'vespa b': offsetPosition(CENTER, 470_000, 0),
      'vespa c': offsetPosition(CENTER, 0, -480_000),
      'vespa d': offsetPosition(CENTER, -490_000, 0),
      'vespa outside': offsetPosition(CENTER, 0, 510_000),
    });

    const titles = await listTitles({ text: 'vespa', radiusKm: 500 });

    expect(titles).toEqual(['vespa a', 'vespa b', 'vespa c', 'vespa d']);
  });

  test('excludes sold and hidden matches', async () => {
    await createListings({ 'vespa sold': { state: 'sold' }, 'vespa hidden': { hidden: true } });

    expect(await listTitles({ text: 'vespa' })).toEqual([]);
  });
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
