import { expect, test } from '@jest/globals';

import { createOverlayData } from '../mapLibreOverlay';

const START = { lat: 16, lng: 108 };

test('omits a line that has a single vertex', () => {
  const line = { id: 'live', segments: [[START]], color: 'blue' };

  expect(createOverlayData([line], [], 'white').features).toEqual([]);
});

test('draws a circle as a closed ring of its radius', () => {
  const circle = {
    id: 'zone',
    center: START,
    radiusM: 1112,
    strokeColor: 'blue',
    fillColor: 'red',
  };

  const [ring] = createOverlayData([], [circle], 'white').features[0].geometry.coordinates;

  expect(ring.at(-1)).toEqual(ring[0]);
  expect(Math.max(...ring.map(([, lat]) => lat))).toBeCloseTo(16.01, 4);
});
