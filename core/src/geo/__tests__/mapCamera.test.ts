import fc from 'fast-check';
import { expect, test } from 'vitest';

import { fitCamera, projectPosition, unprojectPoint } from '../mapCamera';

test('unprojectPoint inverts projectPosition', () => {
  const coordinate = fc.double({ min: -80, max: 80, noNaN: true });
  fc.assert(
    fc.property(coordinate, coordinate, (lat, lng) => {
      const position = unprojectPoint(projectPosition({ lat, lng }, 12), 12);
      expect(position).toEqual({ lat: expect.closeTo(lat, 8), lng: expect.closeTo(lng, 8) });
    }),
  );
});

test('fitCamera fills the limiting dimension', () => {
  const west = { lat: 16, lng: 108 };
  const east = { lat: 16, lng: 109 };

  const { zoom } = fitCamera([west, east], { width: 300, height: 500 });

  expect(projectPosition(east, zoom).x - projectPosition(west, zoom).x).toBeCloseTo(300);
});

test('fitCamera limits the zoom for a single position', () => {
  expect(fitCamera([{ lat: 16, lng: 108 }], { width: 300, height: 500 }).zoom).toBe(17);
});
