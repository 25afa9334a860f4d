import {
  createGridPath,
  getScreenPoint,
  moveCamera,
  calculateMetersPerPoint,
  type ScreenPoint,
} from '@kelok/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { Circle, Path, Svg } from 'react-native-svg';

import type { MapRendererProps } from '@/device/MapRenderer';
import { useTheme } from '@/theme/useTheme';

import { GridLine } from './GridLine';
import { MarkerLayer } from './MarkerLayer';
import { ScaleBar } from './ScaleBar';

/** The cell size at a whole zoom level; it doubles towards the next one. */
const MINOR_CELL_SIZE = 16;

/** The renderer that needs neither a network nor a stored region. */
export function GridMap({
  size,
  camera,
  lines,
  circles,
  markers,
  onCameraChange,
}: MapRendererProps): ReactNode {
  const { colors } = useTheme();
  // Several gesture events can arrive between two renders, so each builds on the last event.
  const gestureCamera = useSharedValue(camera);

  function applyGesture(translation: ScreenPoint, scale: number): void {
    const nextCamera = moveCamera(gestureCamera.get(), translation, scale);
    gestureCamera.set(nextCamera);
    onCameraChange(nextCamera);
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .onBegin(() => gestureCamera.set(camera))
    .onChange(({ changeX, changeY }) => applyGesture({ x: changeX, y: changeY }, 1));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => applyGesture({ x: 0, y: 0 }, scaleChange));
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(() => applyGesture({ x: 0, y: 0 }, 2));
  const cellSize = MINOR_CELL_SIZE * 2 ** (camera.zoom % 1);

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch, doubleTap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Svg width={size.width} height={size.height}>
          <Path
            d={createGridPath(camera, size, cellSize)}
            stroke={colors.mapGrid}
            strokeOpacity={0.45}
          />
          <Path d={createGridPath(camera, size, cellSize * 4)} stroke={colors.mapGrid} />
          {circles.map(({ id, center, radiusM, strokeColor, fillColor }) => {
            const { x, y } = getScreenPoint(center, camera, size);
            const radius = radiusM / calculateMetersPerPoint({ center, zoom: camera.zoom });
            return (
              <Circle
                key={id}
                cx={x}
                cy={y}
                r={radius}
                stroke={strokeColor}
                strokeWidth={1.5}
                fill={fillColor}
              />
            );
          })}
          {lines.map((line) => (
            <GridLine key={line.id} line={line} camera={camera} size={size} />
          ))}
        </Svg>
        <MarkerLayer markers={markers} camera={camera} size={size} />
        <ScaleBar camera={camera} />
      </View>
    </GestureDetector>
  );
}
