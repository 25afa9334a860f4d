import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  createFix,
  createStraightFixes,
  FIX_ORIGIN,
  FIX_START_TIME_MS,
} from '../../../../test/fakes/locationFixes';
import { offsetPosition } from '../../geo/distance';
import { calculateRideStats, filterSegments } from '../summarizeRide';

function calculateStats(fixes) {
  return calculateRideStats(filterSegments([fixes]));
}

function displaceFix(fixes, index, eastM) {
  return fixes.with(index, { ...fixes[index], ...offsetPosition(fixes[index], eastM, 0) });
}

function overrideFixes(fixes, getOverrides) {
  return fixes.map((fix, index) => ({ ...fix, ...getOverrides(index) }));
}

const oneKilometre = createStraightFixes({ count: 61 });
const oneKilometreWithoutSpeed = overrideFixes(oneKilometre, () => ({ speedMs: null }));

describe('standing still', () => {
  const sample = fc.record({
    radiusCm: fc.integer({ min: 0, max: 400 }),
    angle: fc.integer({ min: 0, max: 359 }),
    altM: fc.integer({ min: 90, max: 110 }),
  });

  test.each([0, null])('600 fixes within 4 m at speed %s add nothing', (speedMs) => {
    const fixes = fc.sample(sample, 600).map(({ radiusCm, angle, altM }, index) => {
      const radiusM = radiusCm / 100;
      return createFix({
        ...offsetPosition(FIX_ORIGIN, radiusM * Math.cos(angle), radiusM * Math.sin(angle)),
        t: FIX_START_TIME_MS + index * 1000,
        accuracyM: 3,
        speedMs,
        altM,
      });
    });

    expect(calculateStats(fixes)).toMatchObject({ distanceM: 0, movingTimeS: 0, elevGainM: 0 });
  });

  test('average speed is over moving time', () => {
    const stop = Array(15).fill(oneKilometre[30]);
    const fixes = overrideFixes(oneKilometre.toSpliced(30, 0, ...stop), (index) => ({
      t: FIX_START_TIME_MS + index * 1000,
    }));

    expect(calculateStats(fixes)).toMatchObject({
      movingTimeS: 60,
      avgSpeedKmh: expect.closeTo(60),
    });
  });
});

describe('distance', () => {
  test.each([
    ['a fix 300 m off', displaceFix(oneKilometre, 30, 300)],
    ['a 0,0 fix', oneKilometre.with(30, { ...oneKilometre[30], lat: 0, lng: 0 })],
    ['a leading 0,0 fix', [createFix({ lat: 0, lng: 0, t: 0 }), ...oneKilometre]],
    ['repeated fixes', [...oneKilometre.slice(0, 40), ...oneKilometre.slice(20)]],
    [
      'a fix with accuracy worse than 30 m',
      displaceFix(oneKilometre.with(30, { ...oneKilometre[30], accuracyM: 31 }), 30, 20),
    ],
  ])('is not changed by %s', (_description, fixes) => {
    expect(calculateStats(fixes).distanceM).toBeCloseTo(1000, 0);
  });

  test('excludes the jump from a wrong first fix', () => {
    expect(calculateStats(displaceFix(oneKilometre, 0, 2000)).distanceM).toBeCloseTo(950, 0);
  });

  test('includes a tunnel', () => {
    const fixes = createStraightFixes({ count: 301 }).toSpliced(60, 180);

    expect(calculateStats(fixes).distanceM).toBeCloseTo(5000, 0);
  });

  test('is counted at walking pace', () => {
    const fixes = createStraightFixes({ count: 721, speedKmh: 5 });

    expect(calculateStats(fixes).distanceM).toBeCloseTo(1000, -1);
  });
});

describe('top speed', () => {
  test.each([
    ['a fix 300 m off', displaceFix(oneKilometreWithoutSpeed, 30, 300)],
    ['a fix 20 m off', displaceFix(oneKilometreWithoutSpeed, 30, 20)],
    ['one wrong reported speed', oneKilometre.with(30, { ...oneKilometre[30], speedMs: 30 })],
    ['a reported speed that stays 0', overrideFixes(oneKilometre, () => ({ speedMs: 0 }))],
  ])('stays about 60 km/h with %s', (_description, fixes) => {
    expect(calculateStats(fixes).maxSpeedKmh).toBeCloseTo(60, -1);
  });

  test('keeps a steady 160 km/h', () => {
    const fixes = createStraightFixes({ count: 60, speedKmh: 160 });

    expect(calculateStats(fixes).maxSpeedKmh).toBeCloseTo(160, 0);
  });
});

describe('elevation gain', () => {
  function calculateGainM(getAltitudeM) {
    const fixes = createStraightFixes({ count: 1001 });
    return calculateStats(overrideFixes(fixes, (index) => ({ altM: getAltitudeM(index) })))
      .elevGainM;
  }

  test('ignores wander within the vertical accuracy', () => {
    expect(calculateGainM((index) => 100 + 4 * Math.sin(index / 20))).toBe(0);
  });

  test('counts 1,000 steps of 0.5 m', () => {
    expect(calculateGainM((index) => index * 0.5)).toBeCloseTo(500, -1);
  });

  test('does not read a missing altitude as 0', () => {
    expect(calculateGainM((index) => (index % 50 < 10 ? null : 800))).toBe(0);
  });

  test('is null when no fix has an altitude', () => {
    expect(calculateGainM(() => null)).toBeNull();
  });
});
