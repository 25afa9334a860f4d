import { expect, test } from '@jest/globals';

import { ZoneFieldTracker } from '../ZoneFieldTracker';

test('the first recorded point replaces an inaccurate first position as rideStart', () => {
  const home = { lat: 13.7, lng: 100.5 };
  const tracker = new ZoneFieldTracker();
  tracker.createFields({ lat: 13.71, lng: 100.5 }, undefined);

  expect(tracker.createFields(home, home).rideStart).toEqual(home);
});
