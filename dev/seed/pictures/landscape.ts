import { AMBER, CREAM, getLandColor, SLATE, type Palette } from './colors';
import {
  clipLayers,
  drawDisc,
  drawGradient,
  drawLine,
  drawShape,
  getNoise,
  mixColors,
  placeLayers,
  repeatLayer,
  transformLayers,
  type Point,
} from './svg';

const CLOUD_PATH =
  'M-150 0a24 24 0 0 1 30-26a42 42 0 0 1 70-22a54 54 0 0 1 102 8a34 34 0 0 1 54 18a26 26 0 0 1 44 22Z';
const BIRD_PATH = 'M-16-4q9-6 16 5q7-11 16-7';
/** How much the ground is foreshortened. */
const GROUND_TILT = 0.42;
const ROAD_STEPS_PER_BEND = 30;

export function drawSky({ sky, sun }: Palette, sunCenter: Point, sunRadius = 80): string {
  const cloudX = sunCenter[0] > 600 ? 260 : 920;
  return [
    drawShape('M0 0H1200V900H0Z', sky[2]),
    drawGradient('M0 0H1200V540H0Z', ...sky),
    repeatLayer(3, (index) => drawDisc(sunCenter, sunRadius * (1.6 + index * 0.8), sun, 0.1)),
    drawDisc(sunCenter, sunRadius, sun),
    placeLayers([cloudX, 170], 1, drawShape(CLOUD_PATH, sun, 0.5)),
    placeLayers([1290 - cloudX, 105], -0.6, drawShape(CLOUD_PATH, sun, 0.35)),
  ].join('');
}

export function drawBirds({ near }: Palette, [x, y]: Point): string {
  return repeatLayer(4, (index) =>
    placeLayers(
      [x + index * 46, y + getNoise(index) * 60],
      1 - index * 0.14,
      drawLine(BIRD_PATH, near, 3.5, 0.7),
    ),
  );
}

/** Fills the land beneath a skyline, with haze towards its foot. */
function drawLand(palette: Palette, depth: number, getY: (x: number) => number): string {
  const skyline = repeatLayer(201, (index) => `L${index * 6} ${getY(index * 6).toFixed(1)}`);
  const color = getLandColor(palette, depth);
  const haze = mixColors(color, palette.sky[2], 0.5 * (1 - depth));
  return drawGradient(`M0 900${skyline}V900Z`, color, haze, haze);
}

export function drawRidge(palette: Palette, depth: number, baseY: number, height: number): string {
  const getPeak = (x: number, period: number): number =>
    1 - Math.hypot(Math.sin(x / period + baseY * period), 0.12);
  return drawLand(
    palette,
    depth,
    (x) =>
      baseY - height * (getPeak(x, 171) * 0.75 + getPeak(x, 67) * 0.28 + getPeak(x, 23) * 0.06),
  );
}

/** Limestone towers. */
export function drawKarst(palette: Palette, depth: number, baseY: number, height: number): string {
  const towers = Array.from({ length: 8 }, (_, index) => ({
    centerX: index * 170 + getNoise(baseY + index) * 110 - 50,
    towerHeight: height * (0.4 + 0.6 * getNoise(baseY * 2 + index)),
  }));
  return drawLand(palette, depth, (x) => {
    const heights = towers.map(
      ({ centerX, towerHeight }) => towerHeight / (1 + Math.abs((x - centerX) / 72) ** 2.8),
    );
    return baseY - Math.max(...heights) + Math.sin(x / 9) * 1.5;
  });
}

export function drawVolcano(palette: Palette, summit: Point, scale: number): string {
  const cone = 'M-560 380C-300 300-140 130-52 4L-20 12L8 2L50 8C150 140 300 300 560 380V480H-560Z';
  return placeLayers(
    summit,
    scale,
    repeatLayer(6, (index) =>
      drawDisc(
        [index * index * 5, -index * 15],
        20 + index * 4,
        mixColors(palette.sun, palette.sky[1], 0.2),
      ),
    ),
    drawGradient(cone, getLandColor(palette, 0.5), getLandColor(palette, 0.1)),
    clipLayers(
      cone,
      drawShape('M0 0L-24 90L14 150L-40 250L30 480H-560V0Z', palette.near, 0.16),
      drawLine(
        'M28 30Q60 150 150 270M48 40Q130 180 290 310M-44 40Q-100 170-220 290',
        palette.near,
        5,
        0.12,
      ),
    ),
  );
}

export function drawSea({ water, sky, sun }: Palette, horizonY: number, sunX: number): string {
  return [
    drawGradient(`M0 ${horizonY}H1200V900H0Z`, mixColors(water, sky[2], 0.55), water, water),
    repeatLayer(11, (index) => {
      const width = 170 - index * 12 + getNoise(index) * 70;
      const x = sunX - width / 2 + (getNoise(index + 20) - 0.5) * 50;
      return drawLine(`M${x} ${horizonY + 10 + index * 19}h${width}`, sun, 6, 0.85 - index * 0.06);
    }),
    repeatLayer(26, (index) =>
      drawLine(
        `M${getNoise(index + 40) * 1200} ${horizonY + 24 + index * 15}h${30 + index * 2}`,
        sun,
        3,
        0.25,
      ),
    ),
  ].join('');
}

export function drawTerraces(palette: Palette, [x, y]: Point, stepCount: number): string {
  const fieldColors = [
    '#A9C653',
    '#D5D765',
    '#86B556',
    mixColors(palette.sky[1], palette.water, 0.2),
    '#BFD05A',
  ];
  return repeatLayer(stepCount, (index) => {
    const level = stepCount - index;
    const outline = repeatLayer(90, (step) => {
      const angle = (step * Math.PI) / 45;
      const radius = (40 + level * 52) * (1 + 0.09 * Math.sin(angle * 5 + x + level * 0.16));
      return `${step ? 'L' : 'M'}${Math.cos(angle) * radius} ${Math.sin(angle) * radius * 0.3}`;
    });
    return (
      placeLayers([x, y + level * 22 + 18], 1, drawShape(outline, getLandColor(palette, 0.68))) +
      placeLayers(
        [x, y + level * 22],
        1,
        drawShape(outline, fieldColors[level % fieldColors.length] as string),
      )
    );
  });
}

/** Samples the quadratic B-spline of `points`, in coordinates that are not foreshortened. */
function sampleCurve(points: readonly Point[]): Point[] {
  return points.slice(2).flatMap((_, index) => {
    const [start, control, end] = points.slice(index) as [Point, Point, Point];
    return Array.from({ length: ROAD_STEPS_PER_BEND }, (_step, step): Point => {
      const t = step / ROAD_STEPS_PER_BEND;
      const blend = (axis: 0 | 1): number =>
        (start[axis] * (1 - t) ** 2 + control[axis] * (1 + 2 * t * (1 - t)) + end[axis] * t ** 2) /
        2;
      return [blend(0), blend(1) / GROUND_TILT];
    });
  });
}

/** A road that bends towards each of `points`, from the distance to the foreground. */
export function drawWindingRoad(
  { near }: Palette,
  points: readonly Point[],
  nearWidth: number,
): string {
  const samples = sampleCurve(points);
  const drawRibbon = (color: string, widthRatio: number, isDashed = false): string =>
    repeatLayer(samples.length - 1, (index) => {
      const nearness = index / samples.length;
      const width = nearWidth * widthRatio * (0.5 * nearness + 0.5 * nearness ** 3);
      return isDashed && index % 4 > 1
        ? ''
        : drawLine(`M${samples[index]}L${samples[index + 1]}`, color, width);
    });
  return transformLayers(
    `scale(1 ${GROUND_TILT})`,
    placeLayers([0, 20], 1, drawRibbon(near, 1.12)),
    drawRibbon(CREAM, 1.1),
    drawRibbon(mixColors(SLATE, near, 0.4), 1),
    drawRibbon(AMBER, 0.05, true),
  );
}
