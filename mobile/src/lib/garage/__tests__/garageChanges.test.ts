import { expect, test } from '@jest/globals';

import { createServiceReadingChange } from '../garageChanges';

const NOW = '2026-03-10T05:00:00.000Z';

test.each([
  ['2026-03-10', NOW],
  ['2026-03-03', '2026-03-03T16:59:59.999Z'],
])('the reading of a service on %s counts the rides after %s', (date, readAt) => {
  const change = createServiceReadingChange({ date, odometerKm: 10_200 }, Date.parse(NOW));

  expect(change.reading).toEqual({ odometerKm: 10_200, readAt });
});
