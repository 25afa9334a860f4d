import {
  calculateOffset,
  offsetPosition,
  RADIANS_PER_DEGREE,
  type LatLng,
  type Offset,
} from './distance';
import { simplifyLine } from './simplifyLine';

const STRAIGHT_TOLERANCE_M = 6;
const MIN_STRAIGHT_LENGTH_M = 100;
const MAX_CHORD_LENGTH_M = 150;
/** The straights meet within 18° of a right angle. */
const MIN_CORNER_SINE = Math.cos(18 * RADIANS_PER_DEGREE);

function getLengthM({ eastM, northM }: Offset): number {
  return Math.hypot(eastM, northM);
}

function calculateCrossProduct(a: Offset, b: Offset): number {
  return a.eastM * b.northM - a.northM * b.eastM;
}

/** Returns where the straights on both sides of the chord meet, if they form a street corner. */
function findCorner([first, chordStart, chordEnd, last]: readonly LatLng[]): LatLng | null {
  if (!first || !chordStart || !chordEnd || !last) return null;
  const entry = calculateOffset(first, chordStart);
  const chord = calculateOffset(chordStart, chordEnd);
  const exit = calculateOffset(chordEnd, last);
  const turn = calculateCrossProduct(entry, exit);
  const entryFraction = calculateCrossProduct(chord, exit) / turn;
  const exitFraction = calculateCrossProduct(entry, chord) / turn;
  const isCorner =
    getLengthM(chord) <= MAX_CHORD_LENGTH_M &&
    Math.min(getLengthM(entry), getLengthM(exit)) >= MIN_STRAIGHT_LENGTH_M &&
    Math.abs(turn) >= MIN_CORNER_SINE * getLengthM(entry) * getLengthM(exit) &&
    Math.min(entryFraction, exitFraction) > 0;
  if (!isCorner) return null;
  return offsetPosition(chordStart, entry.eastM * entryFraction, entry.northM * entryFraction);
}

/** Sparse fixes cut a street corner with one chord, which looks like a bend. Adds those corners. */
export function restoreCorners(line: readonly LatLng[]): LatLng[] {
  const straightEnds = simplifyLine(line, STRAIGHT_TOLERANCE_M);
  const endIndexByVertex = new Map(straightEnds.map((vertex, index) => [vertex, index]));
  return line.flatMap((vertex, index) => {
    const endIndex = endIndexByVertex.get(vertex);
    const isChordStart = !!endIndex && straightEnds[endIndex + 1] === line[index + 1];
    const corner = isChordStart && findCorner(straightEnds.slice(endIndex - 1, endIndex + 3));
    return corner ? [vertex, corner] : [vertex];
  });
}
