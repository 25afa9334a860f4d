import {
  moveCamera,
  fitCamera,
  type LatLng,
  type MapCamera,
  type MapRegion,
  type ScreenSize,
} from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import type { MapMarker, MapRendererProps } from '@/device/MapRenderer';
import { SPACE, type TARGET_SIZE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { BaseMap } from './BaseMap';

const SOUTHEAST_ASIA_CAMERA: MapCamera = { center: { lat: 6, lng: 110 }, zoom: 4 };
const FIT_PADDING = 36;
const MIN_FIT_HEIGHT_RATIO = 0.65;

/** The edges of the map that controls cover. */
interface MapInsets {
  topInset?: number;
  bottomInset?: number;
  sideInset?: number;
}

/** What the map shows until the rider moves it: a fixed camera, or all of some positions. */
type MapFocus = (MapCamera | { positions: readonly LatLng[] }) & MapInsets;

interface RouteMapProps extends Partial<Pick<MapRendererProps, 'lines' | 'circles'>> {
  markers?: readonly MapMarker[] | ((zoom: number) => readonly MapMarker[]);
  focus: MapFocus;
  /** A new value returns the map to `focus`, as Recentre does. */
  focusKey?: unknown;
  /** Shows this downloaded region even when online. */
  region?: MapRegion;
  /** Called for the rider's gestures and for Recentre, not for a change of `focus`. */
  onCameraChange?: (camera: MapCamera, size: ScreenSize) => void;
  /** Controls in the bottom right corner, after the Recentre button. */
  controls?: ReactNode;
  /** Takes the width that glove-sized controls leave to their left. */
  leadingControl?: ReactNode;
  controlSize?: keyof typeof TARGET_SIZE;
  style: StyleProp<ViewStyle>;
}

function resolveFocus(focus: MapFocus, { width, height }: ScreenSize): MapCamera {
  const { topInset = 0, bottomInset = 0, sideInset = 0 } = focus;
  const freeHeight = height - topInset - bottomInset;
  const fitSize = {
    width: width - 2 * (FIT_PADDING + sideInset),
    // On a short map, the full padding would leave no height for the positions.
    height: Math.max(freeHeight - 2 * FIT_PADDING, freeHeight * MIN_FIT_HEIGHT_RATIO),
  };
  const camera = 'center' in focus ? focus : fitCamera(focus.positions, fitSize);
  return camera
    ? moveCamera(camera, { x: 0, y: (topInset - bottomInset) / 2 }, 1)
    : SOUTHEAST_ASIA_CAMERA;
}

/** The app's one map. It owns the camera, which therefore survives a change of renderer. */
export function RouteMap({
  focus,
  focusKey,
  region,
  lines = [],
  circles = [],
  markers = [],
  onCameraChange,
  controls,
  leadingControl,
  controlSize,
  style,
}: RouteMapProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [size, setSize] = useState<ScreenSize>({ width: 0, height: 0 });
  const [move, setMove] = useState({ focusKey, camera: null as MapCamera | null });
  const movedCamera = move.focusKey === focusKey ? move.camera : null;
  const focusCamera = resolveFocus(focus, size);
  const currentCamera = movedCamera ?? focusCamera;

  function changeCamera(camera: MapCamera | null): void {
    setMove({ focusKey, camera });
    onCameraChange?.(camera ?? focusCamera, size);
  }

  return (
    <View style={[styles.map, style]} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {size.width > 0 && (
        <BaseMap
          region={region}
          size={size}
          camera={currentCamera}
          lines={lines}
          circles={circles}
          markers={typeof markers === 'function' ? markers(currentCamera.zoom) : markers}
          onCameraChange={changeCamera}
        />
      )}
      <View style={[styles.controls, controlSize === 'glove' && styles.gloveControls]}>
        {leadingControl}
        {movedCamera && (
          <IconButton
            icon="crosshair"
            label={t('common.recenterMap')}
            appearance="floating"
            size={controlSize}
            onPress={() => changeCamera(null)}
          />
        )}
        {controls}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { overflow: 'hidden', backgroundColor: colors.mapGround },
  // Two of them stacked would reach the top of a small phone's map.
  gloveControls: { flexDirection: 'row', justifyContent: 'flex-end', left: SPACE.x4 },
  controls: {
    position: 'absolute',
    right: SPACE.x4,
    // Clear of the offline map's credit.
    bottom: SPACE.x6,
    alignItems: 'flex-end',
    gap: SPACE.x3,
    pointerEvents: 'box-none',
  },
}));
