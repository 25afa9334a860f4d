import fc from 'fast-check';
import { expect, test } from 'vitest';

import { FIX_ORIGIN } from '../../../../test/fakes/locationFixes';
import { offsetPosition, RADIANS_PER_DEGREE } from '../../geo/distance';
import { calculateCurvature, getTwistiness } from '../curvature';

const JITTER_M = fc.sample(fc.noBias(fc.integer({ min: -4, max: 4 })), { seed: 1, numRuns: 4000 });

/** Twenty turns, alternately right and left, each with a straight on either side. */
function createRoad({ angle, radiusM, spacingM, straightM = 100, hasJitter = false }) {
  const arcLengthM = Math.round(angle * RADIANS_PER_DEGREE * radiusM);
  const straight = Array(straightM).fill(0);
  const headingChanges = Array.from({ length: 20 }, (_, index) => [
    ...straight,
    ...Array(arcLengthM).fill((index % 2 ? -1 : 1) / radiusM),
    ...straight,
  ]).flat();
  let position = FIX_ORIGIN;
  let heading = 0;
  return headingChanges
    .map((change) => {
      heading += change;
      position = offsetPosition(position, Math.sin(heading), Math.cos(heading));
      return position;
    })
    .filter((_, index) => index % spacingM === 0)
    .map((vertex, index) =>
      hasJitter ? offsetPosition(vertex, JITTER_M[2 * index], JITTER_M[2 * index + 1]) : vertex,
    );
}

test.each([10, 20, 40])(
  'jitter on a straight road sampled every %d m makes no bends',
  (spacingM) => {
    const road = createRoad({ angle: 0, radiusM: 1, spacingM, hasJitter: true });

    expect(calculateCurvature([road])).toEqual({ curvatureScore: 0, bendCount: 0 });
  },
);

test.each([10, 20, 40])('city junctions sampled every %d m are not bends', (spacingM) => {
  const road = createRoad({ angle: 90, radiusM: 8, spacingM, hasJitter: true });

  expect(calculateCurvature([road]).bendCount).toBe(0);
});

test.each([70, 100])('a city sampled every %d m stays straight', (spacingM) => {
  const road = createRoad({ angle: 90, radiusM: 8, spacingM, straightM: 160, hasJitter: true });

  expect(getTwistiness(calculateCurvature([road]).curvatureScore)).toBe('straight');
});

test('a pass of linked right-angled bends is very twisty', () => {
  const road = createRoad({ angle: 90, radiusM: 50, spacingM: 10, straightM: 10 });

  expect(getTwistiness(calculateCurvature([road]).curvatureScore)).toBe('veryTwisty');
});

test.each([
  ['hairpin', 170, 12],
  ['bend', 90, 70],
  ['sweeper', 60, 200],
])('counts each %s once', (_description, angle, radiusM) => {
  expect(calculateCurvature([createRoad({ angle, radiusM, spacingM: 15 })]).bendCount).toBe(20);
});

test('ten times fewer fixes change the score by under 10%', () => {
  const [dense, sparse] = [5, 50].map((spacingM) =>
    calculateCurvature([createRoad({ angle: 110, radiusM: 70, spacingM })]),
  );

  expect(Math.abs(sparse.curvatureScore / dense.curvatureScore - 1)).toBeLessThan(0.1);
});

test('a road of hairpins is very twisty', () => {
  const road = createRoad({ angle: 170, radiusM: 12, spacingM: 10 });

  expect(getTwistiness(calculateCurvature([road]).curvatureScore)).toBe('veryTwisty');
});
