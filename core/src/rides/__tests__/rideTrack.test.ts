import { describe, expect, test } from 'vitest';

import { createStraightFixes, createWindingFixes } from '../../../../test/fakes/locationFixes';
import { countVertices } from '../../geo/simplifyLine';
import {
  createLiveLine,
  extendLiveLine,
  getLiveSegments,
  MAX_LIVE_VERTEX_COUNT,
} from '../liveLine';
import { createReplayTimeline, interpolateReplayFrame } from '../replayTimeline';
import { decodeRideTrack, findTrackError } from '../rideTrack';
import { calculateRideStats, createRideTrack, filterSegments } from '../summarizeRide';

describe('a 10-hour ride', () => {
  const points = filterSegments([createWindingFixes(36_000)]);
  const track = createRideTrack(points);

  test('uploads in under 150 kB', () => {
    expect(JSON.stringify(track).length).toBeLessThan(150_000);
  });

  test('keeps its length within 1%', () => {
    const { distanceM } = createReplayTimeline(decodeRideTrack(track)).at(-1);

    expect(distanceM / calculateRideStats(points).distanceM).toBeGreaterThan(0.99);
  });

  test('has a bounded live line', () => {
    const liveLine = points.reduce(extendLiveLine, createLiveLine([]));

    expect(countVertices(getLiveSegments(liveLine))).toBeLessThanOrEqual(MAX_LIVE_VERTEX_COUNT);
  });
});

test('a straight road keeps its summit', () => {
  const fixes = createStraightFixes({ count: 2001 }).map((fix, index) => ({
    ...fix,
    altM: 500 - Math.abs(index - 1000) / 2,
  }));

  expect(Math.max(...createRideTrack(filterSegments([fixes])).elevationsM)).toBeCloseTo(500, -1);
});

describe('findTrackError', () => {
  const track = createRideTrack(filterSegments([createStraightFixes({ count: 3 })]));

  test.each([
    ['a recorded track', track],
    ['an empty track', createRideTrack([])],
  ])('accepts %s', (_description, validTrack) => {
    expect(findTrackError(validTrack)).toBeNull();
  });

  test.each([
    ['elevationsM', [1]],
    ['timeOffsetsS', [0, 2, 1]],
    ['segmentStartIndexes', [0, 3]],
    ['segmentStartIndexes', []],
  ])('names %s when it is %j', (field, value) => {
    expect(findTrackError({ ...track, [field]: value })).toContain(field);
  });
});

describe('replay', () => {
  const frames = createReplayTimeline([
    [
      { lat: 13.7, lng: 100.5, elevationM: 100, timeOffsetS: 0 },
      { lat: 13.71, lng: 100.5, elevationM: 200, timeOffsetS: 60 },
    ],
    [
      { lat: 13.8, lng: 100.5, elevationM: 300, timeOffsetS: 900 },
      { lat: 13.81, lng: 100.5, elevationM: 300, timeOffsetS: 960 },
    ],
  ]);

  test('skips pauses', () => {
    expect(frames.at(-1).timeS).toBe(120);
  });

  test('interpolates between vertices', () => {
    expect(interpolateReplayFrame(frames, 'timeS', 30)).toMatchObject({
      lat: expect.closeTo(13.705, 6),
      elevationM: 150,
    });
  });

  test('clamps to the last vertex', () => {
    expect(interpolateReplayFrame(frames, 'distanceM', 9999).lat).toBe(13.81);
  });
});
