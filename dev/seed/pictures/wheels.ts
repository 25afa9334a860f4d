import { CHROME, GRAPHITE, INK, SLATE, STEEL } from './colors';
import { drawDisc, drawLine, drawRing, drawShape, repeatRadially } from './svg';

/** Every wheel is drawn around the origin with this radius. */
export const WHEEL_RADIUS = 105;

function drawTyre(): string {
  return drawRing([0, 0], 91, INK, 28) + drawRing([0, 0], 90, GRAPHITE, 3);
}

function drawHub(): string {
  return drawDisc([0, 0], 17, SLATE) + drawDisc([0, 0], 7, CHROME);
}

export function drawCastWheel(rimColor: string): string {
  return [
    repeatRadially(5, drawLine('M0 0L0-34L-11-76M0-34L11-76', GRAPHITE, 7)),
    drawTyre(),
    drawRing([0, 0], 76, rimColor, 6),
    drawRing([0, 0], 42, CHROME, 13),
    repeatRadially(14, drawDisc([0, 42], 2.2, SLATE)),
    drawHub(),
  ].join('');
}

export function drawSpokedWheel(): string {
  return [
    repeatRadially(14, drawLine('M14 0L4-76M-14 0L-4-76', CHROME, 1.6)),
    drawTyre(),
    drawRing([0, 0], 76, CHROME, 7),
    drawDisc([0, 0], 28, STEEL),
    drawHub(),
  ].join('');
}

export function drawKnobblyWheel(): string {
  return repeatRadially(28, drawShape('M-7-100v-10h14v10Z', INK)) + drawSpokedWheel();
}
