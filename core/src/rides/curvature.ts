import { z } from 'zod';

import { calculateLengthM, RADIANS_PER_DEGREE, type LatLng } from '../geo/distance';
import { restoreCorners } from '../geo/restoreCorners';
import { HEADING_STEP_M, sampleHeadings } from '../geo/sampleHeadings';

const MAX_BEND_RADIUS_M = 350;
const MIN_STEP_ANGLE = HEADING_STEP_M / MAX_BEND_RADIUS_M / RADIANS_PER_DEGREE;
const MIN_BEND_ANGLE = 35;
/** Sparse fixes draw one bend as corners with straight chords of up to this length between them. */
const MAX_CHORD_STEP_COUNT = 4;

const JUNCTION_ANGLE_RANGE = { min: 55, max: 125 };
/** A junction makes this share of its turn within `JUNCTION_STEP_COUNT` steps. */
const JUNCTION_ANGLE_SHARE = 0.69;
const JUNCTION_STEP_COUNT = 6;

export const TWISTINESS_LEVELS = ['straight', 'flowing', 'twisty', 'veryTwisty'] as const;
export type Twistiness = (typeof TWISTINESS_LEVELS)[number];

/** A range includes its minimum and excludes its maximum. */
export const CURVATURE_RANGES: Record<Twistiness, { min: number; max: number }> = {
  straight: { min: 0, max: 30 },
  flowing: { min: 30, max: 100 },
  twisty: { min: 100, max: 200 },
  veryTwisty: { min: 200, max: Infinity },
};

export const curvatureSchema = z.object({
  /** Degrees turned in bends, per kilometre. */
  curvatureScore: z.int(),
  bendCount: z.int(),
});
type Curvature = z.infer<typeof curvatureSchema>;

/** A stretch that keeps turning to one side. */
interface Turn {
  side: number;
  startIndex: number;
  endIndex: number;
  /** Degrees, unsigned. */
  stepAngles: number[];
}

function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function findTurns(line: readonly LatLng[]): Turn[] {
  const headings = sampleHeadings(restoreCorners(line));
  const turns: Turn[] = [];
  headings.forEach((heading, index) => {
    const change = heading - (headings[index - 1] ?? heading);
    const angle = Math.atan2(Math.sin(change), Math.cos(change)) / RADIANS_PER_DEGREE;
    if (Math.abs(angle) < MIN_STEP_ANGLE) return;

    const side = Math.sign(angle);
    const turn = turns.at(-1);
    if (turn?.side === side && index - turn.endIndex <= MAX_CHORD_STEP_COUNT) {
      turn.endIndex = index;
      turn.stepAngles.push(Math.abs(angle));
    } else {
      turns.push({ side, startIndex: index, endIndex: index, stepAngles: [Math.abs(angle)] });
    }
  });
  return turns.filter(({ stepAngles }) => sumValues(stepAngles) >= MIN_BEND_ANGLE);
}

function hasJunctionShape({ stepAngles }: Turn): boolean {
  const angle = sumValues(stepAngles);
  const sharpestAngles = [...stepAngles].sort((a, b) => b - a).slice(0, JUNCTION_STEP_COUNT);
  return (
    angle >= JUNCTION_ANGLE_RANGE.min &&
    angle <= JUNCTION_ANGLE_RANGE.max &&
    sumValues(sharpestAngles) >= JUNCTION_ANGLE_SHARE * angle
  );
}

function isLinked(turn: Turn, neighbor: Turn): boolean {
  const gap = Math.max(neighbor.startIndex - turn.endIndex, turn.startIndex - neighbor.endIndex);
  return gap <= MAX_CHORD_STEP_COUNT;
}

/** A sharp right angle is a junction, unless it runs into a curve or links two turns, as on a pass. */
function findBends(line: readonly LatLng[]): Turn[] {
  return findTurns(line).filter((turn, index, turns) => {
    const linkedTurns = [turns[index - 1], turns[index + 1]]
      .filter((neighbor) => neighbor !== undefined)
      .filter((neighbor) => isLinked(turn, neighbor));
    return linkedTurns.length === 2 || ![turn, ...linkedTurns].every(hasJunctionShape);
  });
}

export function calculateCurvature(segments: readonly (readonly LatLng[])[]): Curvature {
  const bends = segments.flatMap(findBends);
  const angle = sumValues(bends.map(({ stepAngles }) => sumValues(stepAngles)));
  // One U-turn must not make a ride of 200 m very twisty.
  const lengthKm = Math.max(1, sumValues(segments.map(calculateLengthM)) / 1000);
  return { curvatureScore: Math.round(angle / lengthKm), bendCount: bends.length };
}

export function getTwistiness(curvatureScore: number): Twistiness {
  return (
    TWISTINESS_LEVELS.find((level) => curvatureScore < CURVATURE_RANGES[level].max) ?? 'veryTwisty'
  );
}
