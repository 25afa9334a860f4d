import type { ScreenSize } from '@kelok/core';

import type { CropRectangle } from '@/device/PhotoService';

/** A zoom about the content's centre, then an offset in points. */
export interface ZoomTransform {
  scale: number;
  x: number;
  y: number;
}

const MAX_ZOOM_SCALE = 5;

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

/** Limits `transform` so that no edge of `content` moves inside `viewport`. */
export function clampTransform(
  transform: ZoomTransform,
  content: ScreenSize,
  viewport: ScreenSize,
): ZoomTransform {
  'worklet';
  const scale = clampValue(transform.scale, 1, MAX_ZOOM_SCALE);
  const maxX = Math.max(0, content.width * scale - viewport.width) / 2;
  const maxY = Math.max(0, content.height * scale - viewport.height) / 2;
  return {
    scale,
    x: clampValue(transform.x, -maxX, maxX),
    y: clampValue(transform.y, -maxY, maxY),
  };
}

/** Zooms to `targetScale`, keeping still the point at `focus` from the viewport's centre. */
export function zoomTransform(
  { scale, x, y }: ZoomTransform,
  targetScale: number,
  focus: { x: number; y: number },
): ZoomTransform {
  'worklet';
  const nextScale = clampValue(targetScale, 1, MAX_ZOOM_SCALE);
  const ratio = nextScale / scale;
  return {
    scale: nextScale,
    x: focus.x + (x - focus.x) * ratio,
    y: focus.y + (y - focus.y) * ratio,
  };
}

export function scaleSize({ width, height }: ScreenSize, factor: number): ScreenSize {
  return { width: width * factor, height: height * factor };
}

/** Returns the pixels of `image` inside a square frame that its shorter side fills at scale 1. */
export function calculateSquareCrop(
  image: ScreenSize,
  frameSide: number,
  { scale, x, y }: ZoomTransform,
): CropRectangle {
  const side = Math.max(1, Math.floor(Math.min(image.width, image.height) / scale));
  const getOrigin = (length: number, offset: number): number =>
    clampValue(Math.round((length - side) / 2 - (offset * side) / frameSide), 0, length - side);
  return {
    originX: getOrigin(image.width, x),
    originY: getOrigin(image.height, y),
    width: side,
    height: side,
  };
}
