import { expect, test } from '@jest/globals';

import { applyPendingListingChanges } from '../pendingListings';

const LISTING = { id: 'a', title: 'Helmet', state: 'active' };
const FAILURE = { code: 'account_suspended', details: {} };
const SALE = {
  type: 'listing.setState',
  payload: { listingId: 'a', state: 'sold' },
  failure: null,
};

test('applies an unsent state change', () => {
  expect(applyPendingListingChanges([LISTING], [SALE])[0].state).toBe('sold');
});

test('rolls back a refused state change', () => {
  expect(applyPendingListingChanges([LISTING], [{ ...SALE, failure: FAILURE }])[0].state).toBe(
    'active',
  );
});

test('keeps the text of a refused edit', () => {
  const payload = { listingId: 'a', fields: { title: 'Helmet, L' }, photos: [] };

  const [listing] = applyPendingListingChanges(
    [LISTING],
    [{ type: 'listing.update', payload, failure: FAILURE }],
  );

  expect(listing.title).toBe('Helmet, L');
});
