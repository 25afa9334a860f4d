import { getScreenPoint, calculateMetersPerPoint, simplifyLine, type LatLng } from '@kelok/core';
import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import {
  MAP_LINE_CASING_WIDTH,
  MAP_LINE_WIDTH,
  type MapLine,
  type MapRendererProps,
} from '@/device/MapRenderer';
import { useTheme } from '@/theme/useTheme';

import { createRoutePath } from './createSvgPath';

function createSimplifiedPath(segments: MapLine['segments'], origin: LatLng, zoom: number): string {
  const toleranceM = calculateMetersPerPoint({ center: origin, zoom }) / 3;
  return createRoutePath(
    segments.map((segment) => simplifyLine(segment, toleranceM)),
    origin,
    zoom,
  );
}

/** The path is built for the nearest whole zoom, so a gesture changes only its transform. */
export function GridLine({
  line,
  camera,
  size,
}: Pick<MapRendererProps, 'camera' | 'size'> & { line: MapLine }): ReactNode {
  const { colors } = useTheme();
  const { segments, color, id } = line;
  const origin = segments[0]?.[0];
  if (!origin) return null;

  const pathZoom = Math.round(camera.zoom);
  const path = createSimplifiedPath(segments, origin, pathZoom);
  const scale = 2 ** (camera.zoom - pathZoom);
  const { x, y } = getScreenPoint(origin, camera, size);
  return (
    <G
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={path} stroke={colors.card} strokeWidth={MAP_LINE_CASING_WIDTH / scale} />
      <Path
        testID={`map-line-${id}`}
        d={path}
        stroke={color}
        strokeWidth={MAP_LINE_WIDTH / scale}
      />
    </G>
  );
}
