import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createRideUpload } from '../../../../dev/seed/factories/rides';
import { createStraightFixes, FIX_ORIGIN } from '../../../../test/fakes/locationFixes';
import { createRideThrough } from '../../../../test/fakes/rideLines';
import { calculateDistanceM, offsetPosition } from '../../geo/distance';
import { decodePolyline } from '../../geo/polyline';
import { ZONE_RADIUS_M } from '../privacyZones';
import { findTrackError } from '../rideTrack';
import { createSharedView } from '../rideView';

const THROUGH_ZONE = createRideThrough([
  [0, -2000],
  [0, 2000],
]);

const offsetM = fc.integer({ min: -3000, max: 3000 });
const corner = fc.tuple(offsetM, offsetM);
const anyRide = fc.array(corner, { minLength: 2 }).map((corners) => createRideThrough(corners));
const anyCenters = fc.array(corner.map((offset) => offsetPosition(FIX_ORIGIN, ...offset)));

test('no vertex of the line or its outline is inside a zone', () => {
  fc.assert(
    fc.property(anyRide, anyCenters, (ride, centers) => {
      const { polyline, outline } = createSharedView(ride, centers);
      const distancesM = [polyline, ...outline]
        .flatMap(decodePolyline)
        .flatMap((vertex) => centers.map((center) => calculateDistanceM(center, vertex)));

      expect(Math.min(...distancesM)).toBeGreaterThan(ZONE_RADIUS_M);
    }),
  );
});

test('the trimmed track is always consistent', () => {
  fc.assert(
    fc.property(anyRide, anyCenters, (ride, centers) => {
      expect(findTrackError(createSharedView(ride, centers))).toBeNull();
    }),
  );
});

test('cuts an edge whose vertices are both outside the zone', () => {
  const view = createSharedView(THROUGH_ZONE, [FIX_ORIGIN]);

  expect(view.segmentStartIndexes).toEqual([0, 2]);
});

test('distance and moving time leave out the hidden part', () => {
  const view = createSharedView(THROUGH_ZONE, [FIX_ORIGIN]);

  expect(view).toMatchObject({ distanceM: expect.closeTo(2996, -1), movingTimeS: 300 });
});

test('a detour inside a zone changes nothing that others get', () => {
  const approach = [
    [0, -2000],
    [0, -400],
  ];
  const exit = [
    [0, 400],
    [0, 2000],
  ];
  const direct = createRideThrough([...approach, ...exit]);
  const withDetour = createRideThrough([...approach, [300, 0], ...exit]);

  expect(createSharedView(withDetour, [FIX_ORIGIN])).toEqual(
    createSharedView(direct, [FIX_ORIGIN]),
  );
});

test('the ride starts when it leaves the zone', () => {
  const ride = createRideThrough([
    [0, 0],
    [0, 2000],
  ]);

  const view = createSharedView(ride, [FIX_ORIGIN]);

  expect(Date.parse(view.startedAt) - Date.parse(ride.startedAt)).toBe(50_000);
  expect(view.timeOffsetsS[0]).toBe(0);
});

test('a ride wholly inside a zone keeps only its figures', () => {
  const ride = createRideThrough([
    [0, 0],
    [0, 400],
  ]);

  expect(createSharedView(ride, [FIX_ORIGIN])).toMatchObject({
    distanceM: ride.distanceM,
    polyline: '',
    outline: [],
    elevationsM: [],
    timeOffsetsS: [],
    startLat: null,
    startLng: null,
  });
});

test('a stop on a straight road does not count as shared moving time', () => {
  const fixes = createStraightFixes({ count: 4000 }).map((fix, index) =>
    index > 2005 ? { ...fix, t: fix.t + 120_000 } : fix,
  );
  const ride = createRideUpload({}, fixes);

  expect(createSharedView(ride, []).movingTimeS).toBe(ride.movingTimeS);
});
