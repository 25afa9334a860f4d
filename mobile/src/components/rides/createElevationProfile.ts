import type { ReplayFrame, ScreenPoint, ScreenSize } from '@kelok/core';

import { createSvgPath } from '@/components/map/createSvgPath';
import { GUTTER } from '@/theme/metrics';

const VERTICAL_PADDING = 10;
const MAX_SAMPLE_COUNT = 400;
/** Keeps the noise of a flat ride from filling the chart like a mountain. */
const MIN_RANGE_M = 60;

interface ElevationSample {
  distanceM: number;
  elevationM: number;
}

interface ElevationProfile {
  linePath: string;
  areaPath: string;
  summit: ElevationSample;
  totalDistanceM: number;
  getPoint: (sample: ElevationSample) => ScreenPoint;
  getDistanceM: (x: number) => number;
}

/** Lays the elevations of `frames` out in `size`. Returns null when there are none. */
export function createElevationProfile(
  frames: readonly ReplayFrame[],
  { width, height }: ScreenSize,
): ElevationProfile | null {
  const samples = frames.flatMap(({ distanceM, elevationM }) =>
    elevationM === null ? [] : [{ distanceM, elevationM }],
  );
  const totalDistanceM = frames.at(-1)?.distanceM ?? 0;
  if (samples.length < 2 || totalDistanceM === 0) return null;

  const summit = samples.reduce((best, sample) =>
    sample.elevationM > best.elevationM ? sample : best,
  );
  const lowestM = samples.reduce((lowest, sample) => Math.min(lowest, sample.elevationM), Infinity);
  const rangeM = Math.max(MIN_RANGE_M, summit.elevationM - lowestM);
  const plotWidth = width - 2 * GUTTER;
  const plotHeight = height - 2 * VERTICAL_PADDING;
  const getPoint = ({ distanceM, elevationM }: ElevationSample): ScreenPoint => ({
    x: GUTTER + (distanceM / totalDistanceM) * plotWidth,
    y: VERTICAL_PADDING + (1 - (elevationM - lowestM) / rangeM) * plotHeight,
  });

  const interval = Math.ceil(samples.length / MAX_SAMPLE_COUNT);
  const points = samples
    .filter(
      (sample, index) =>
        index % interval === 0 || sample === summit || index === samples.length - 1,
    )
    .map(getPoint);
  const linePath = createSvgPath(points);
  return {
    linePath,
    areaPath: `${linePath}V${height}H${points[0]?.x}Z`,
    summit,
    totalDistanceM,
    getPoint,
    getDistanceM: (x) => ((x - GUTTER) / plotWidth) * totalDistanceM,
  };
}
