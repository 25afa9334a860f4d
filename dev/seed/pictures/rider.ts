import { darkenColor, GRAPHITE, INK, lightenColor } from './colors';
import { drawHelmet } from './helmet';
import {
  drawDetailedShape,
  drawDisc,
  drawGradient,
  drawLine,
  drawPanel,
  drawShape,
  placeLayers,
  transformLayers,
  type Point,
} from './svg';

export type RiderPose = Record<'hip' | 'shoulder' | 'elbow' | 'hand' | 'knee' | 'ankle', Point>;

export interface Outfit {
  helmet: string;
  stripe: string;
  jacket: string;
}

export const AVATAR_SIDE = 600;
const DENIM = '#2F4568';

function interpolatePoint(from: Point, to: Point, ratio: number): Point {
  return [from[0] + (to[0] - from[0]) * ratio, from[1] + (to[1] - from[1]) * ratio];
}

/** A limb that tapers between two round joints. */
function drawLimb(from: Point, to: Point, [fromRadius, toRadius]: Point, color: string): string {
  const [deltaX, deltaY] = [to[0] - from[0], to[1] - from[1]];
  const length = Math.hypot(deltaX, deltaY);
  return transformLayers(
    `translate(${from}) rotate(${(Math.atan2(deltaY, deltaX) * 180) / Math.PI})`,
    drawDisc([0, 0], fromRadius, color),
    drawDisc([length, 0], toRadius, color),
    drawShape(`M0 ${-fromRadius}L${length} ${-toRadius}V${toRadius}L0 ${fromRadius}Z`, color),
  );
}

export function drawRider(
  { hip, shoulder, elbow, hand, knee, ankle }: RiderPose,
  { helmet, stripe, jacket }: Outfit,
): string {
  const sleeve = darkenColor(jacket, 0.2);
  return [
    drawLimb(hip, knee, [38, 26], DENIM),
    drawLimb(knee, ankle, [26, 18], DENIM),
    drawLine(`M${interpolatePoint(hip, knee, 0.3)}L${knee}L${ankle}`, lightenColor(DENIM), 3, 0.5),
    drawLimb(interpolatePoint(knee, ankle, 0.62), ankle, [22, 19], INK),
    placeLayers(
      ankle,
      1,
      drawPanel('M-16-4H16L50 18V26H-16Z', INK, 5),
      drawLine('M-18 31H52', '#B98A5A', 5),
    ),
    drawLimb(shoulder, [shoulder[0] + 24, shoulder[1] - 46], [24, 20], GRAPHITE),
    drawLimb(
      interpolatePoint(hip, shoulder, 0.18),
      interpolatePoint(hip, shoulder, 0.9),
      [40, 47],
      jacket,
    ),
    drawLimb(shoulder, elbow, [27, 20], sleeve),
    drawLimb(elbow, hand, [20, 14], sleeve),
    drawLine(`M${shoulder}L${elbow}L${interpolatePoint(elbow, hand, 0.6)}`, stripe, 7),
    drawLimb(interpolatePoint(elbow, hand, 0.78), hand, [16, 17], INK),
    transformLayers(
      `translate(${shoulder[0] + 34} ${shoulder[1] - 74}) rotate(4) scale(0.26)`,
      drawHelmet(helmet, stripe),
    ),
  ].join('');
}

export function drawPortrait(
  background: string,
  { helmet, stripe, jacket }: Outfit,
  direction: 1 | -1,
): string {
  return [
    drawGradient(
      `M0 0H${AVATAR_SIDE}V${AVATAR_SIDE}H0Z`,
      background,
      lightenColor(background, 0.35),
    ),
    drawDisc([300, 290], 236, '#FFFFFF', 0.22),
    placeLayers(
      [300, 270],
      0.84 * direction,
      drawPanel('M-110 100H80L70 240H-130Z', GRAPHITE),
      drawDetailedShape(
        'M-290 400C-280 280-210 220-130 190L80 226C170 260 220 320 236 400Z',
        jacket,
        drawLine('M-134 200L80 238', darkenColor(jacket), 40),
        drawLine('M-210 250Q-130 300-120 400', stripe, 24),
        drawLine('M70 250L110 400', INK, 7),
      ),
      drawHelmet(helmet, stripe),
    ),
  ].join('');
}
