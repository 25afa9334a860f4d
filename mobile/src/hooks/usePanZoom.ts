import type { ScreenSize } from '@kelok/core';
import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampTransform, zoomTransform, type ZoomTransform } from '@/lib/media/cropGeometry';

const DOUBLE_TAP_SCALE = 2.5;

interface PanZoom {
  /** For a view of the viewport's size. */
  gesture: ComposedGesture;
  /** For the content, centred in that view. */
  animatedStyle: AnimatedStyle<ViewStyle>;
  getTransform: () => ZoomTransform;
  multiplyScale: (factor: number) => void;
}

/** Pan, pinch and double tap on `content`. A drag is left to a parent pager while all of it fits. */
export function usePanZoom(
  content: ScreenSize,
  viewport: ScreenSize,
  onZoomChange?: (isZoomed: boolean) => void,
): PanZoom {
  const transform = useSharedValue<ZoomTransform>({ scale: 1, x: 0, y: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const isOverflowing = content.width > viewport.width + 1 || content.height > viewport.height + 1;

  function reportZoom(isNowZoomed: boolean): void {
    setIsZoomed(isNowZoomed);
    onZoomChange?.(isNowZoomed);
  }

  useAnimatedReaction(
    () => transform.get().scale > 1,
    (current, previous) => {
      if (previous !== null && current !== previous) scheduleOnRN(reportZoom, current);
    },
  );

  const setScale = (scale: number, focusX: number, focusY: number): void => {
    'worklet';
    const focus = { x: focusX - viewport.width / 2, y: focusY - viewport.height / 2 };
    transform.set(clampTransform(zoomTransform(transform.get(), scale, focus), content, viewport));
  };

  const pan = Gesture.Pan()
    .enabled(isZoomed || isOverflowing)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, content, viewport));
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    'worklet';
    setScale(transform.get().scale * scaleChange, focalX, focalY);
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(({ x, y }) => {
      'worklet';
      setScale(transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y);
    });
  const animatedStyle = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pan, pinch, doubleTap),
    animatedStyle,
    getTransform: () => transform.get(),
    multiplyScale: (factor) =>
      setScale(transform.get().scale * factor, viewport.width / 2, viewport.height / 2),
  };
}
