import { expect, test } from 'vitest';

import { createRideUpload } from '../../../../dev/seed/factories/rides';
import { createByteSource } from '../../../../test/fakes/createByteSource';
import { createGpx } from '../../../../test/fakes/createGpx';
import { createWindingFixes } from '../../../../test/fakes/locationFixes';
import { runSteps } from '../../concurrency/steps';
import { rideUploadSchema } from '../../rides/rideContract';
import { formatGpx } from '../formatGpx';
import { importGpx } from '../importGpx';

const FIXES = createWindingFixes(1200);
const TWO_TRACKS = [FIXES.slice(0, 500), FIXES.slice(700)];

function importText(xml) {
  return runSteps(importGpx(createByteSource(Buffer.from(xml))));
}

test('gives the figures that the recorder would', () => {
  const { startedAt, endedAt, distanceM, movingTimeS } = createRideUpload({}, FIXES);

  expect(importText(createGpx([FIXES])).measurements).toMatchObject({
    startedAt,
    endedAt,
    movingTimeS,
    distanceM: expect.closeTo(distanceM, 0),
  });
});

test('reports a file without times', () => {
  expect(importText(createGpx([FIXES], { hasTimes: false })).hasTimes).toBe(false);
});

test('orders tracks by time', () => {
  expect(importText(createGpx(TWO_TRACKS.toReversed()))).toEqual(importText(createGpx(TWO_TRACKS)));
});

test('ignores the time of a point that was logged before the clock was set', () => {
  const { measurements } = importText(createGpx([FIXES.with(0, { ...FIXES[0], t: 0 })]));

  expect(measurements.startedAt).toMatch(/^2026-06-14/);
});

test.each([
  ['overlapping tracks', [FIXES, FIXES.slice(100, 300)]],
  ['an elevation of 1e20', [FIXES.with(9, { ...FIXES[9], altM: 1e20 })]],
  ['a latitude out of range', [FIXES.with(9, { ...FIXES[9], lat: 137 })]],
])('a file with %s gives an upload that the server accepts', (_description, tracks) => {
  const upload = createRideUpload(importText(createGpx(tracks)).measurements);

  expect(rideUploadSchema.safeParse(upload).error).toBeUndefined();
});

test('decodes a character that is split between two reads', () => {
  const source = createByteSource(Buffer.from(createGpx([FIXES.slice(0, 3)], { name: 'ดอย' })));

  const { name } = runSteps(importGpx({ ...source, readBytes: () => source.readBytes(1) }));

  expect(name).toBe('ดอย');
});

test('refuses a file over 25 MB before reading it', () => {
  const steps = importGpx({ byteCount: 25 * 1024 * 1024 + 1, readBytes: expect.unreachable });

  expect(() => steps.next()).toThrow(expect.objectContaining({ reason: 'too_large' }));
});

test('refuses a track of one point', () => {
  expect(() => importText(createGpx([FIXES.slice(0, 1)]))).toThrow(
    expect.objectContaining({ reason: 'no_points' }),
  );
});

test('export then import keeps the segments and the distance', () => {
  const ride = importText(createGpx(TWO_TRACKS)).measurements;

  const { measurements } = importText(formatGpx('Ride', ride, ride.startedAt));

  expect(measurements.segmentStartIndexes).toHaveLength(2);
  expect(measurements.distanceM / ride.distanceM).toBeCloseTo(1, 2);
});

test.each([
  ['<b>&"', '<b>&"'],
  ['Đèo 🏍 ]]>', 'Đèo 🏍 ]]>'],
  ['a\u0007b', 'a b'],
])('the title %j is exported as the text %j', (title, expected) => {
  expect(importText(formatGpx(title, createRideUpload(), null)).name).toBe(expected);
});
