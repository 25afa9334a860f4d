import { expect, test } from 'vitest';

import { selectMapRegion } from '../selectMapRegion';

const SIZE = { width: 390, height: 400 };
const DA_NANG = { bounds: { west: 107.75, south: 15.8, east: 108.55, north: 16.35 } };
const VIETNAM = { bounds: { west: 102, south: 8, east: 110, north: 23.5 } };

test('selects no region when none is in view', () => {
  const camera = { center: { lat: 14.6, lng: 121 }, zoom: 12 };

  expect(selectMapRegion([DA_NANG, VIETNAM], camera, SIZE)).toBeNull();
});

test('selects a region that covers only the edge of the view', () => {
  const camera = { center: { lat: 16.36, lng: 108 }, zoom: 12 };

  expect(selectMapRegion([DA_NANG], camera, SIZE)).toBe(DA_NANG);
});

test('prefers the city when both regions fill the view', () => {
  const camera = { center: { lat: 16.05, lng: 108.2 }, zoom: 13 };

  expect(selectMapRegion([VIETNAM, DA_NANG], camera, SIZE)).toBe(DA_NANG);
});

test('prefers the country when the view extends beyond the city', () => {
  const camera = { center: { lat: 16.05, lng: 108.2 }, zoom: 8 };

  expect(selectMapRegion([DA_NANG, VIETNAM], camera, SIZE)).toBe(VIETNAM);
});
