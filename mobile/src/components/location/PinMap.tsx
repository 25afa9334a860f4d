import { offsetPosition, type LatLng } from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { RouteMap } from '@/components/map/RouteMap';
import { IconButton } from '@/components/ui/IconButton';
import { usePositionRequest } from '@/hooks/usePlace';
import { SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { PositionFailureNotice } from './PositionFailureNotice';
import { createTownMarkers } from './townMarkers';

const PIN_HEIGHT = 46;
const DEFAULT_VIEW_RADIUS_M = 3000;

export interface PinMapProps {
  /** The map starts here; later changes must come from `onChange`. */
  position: LatLng;
  onChange: (position: LatLng) => void;
  /** Draws a circle around the pin. */
  radiusM?: number;
  style: StyleProp<ViewStyle>;
}

/** A map that the rider drags beneath a fixed pin. */
export function PinMap({ position, onChange, radiusM, style }: PinMapProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { requestPosition, isPending, failure } = usePositionRequest();
  const [viewRadiusM] = useState(radiusM ? radiusM * 2 : DEFAULT_VIEW_RADIUS_M);
  const [origin, setOrigin] = useState({ position, mapKey: 0 });
  const corners = [-viewRadiusM, viewRadiusM].map((offsetM) =>
    offsetPosition(origin.position, offsetM, offsetM),
  );
  const circleStyle = { strokeColor: colors.accent, fillColor: `${colors.accent}22` };

  function movePin(nextPosition: LatLng): void {
    // A new key discards the camera that the rider's gestures left.
    setOrigin({ position: nextPosition, mapKey: origin.mapKey + 1 });
    onChange(nextPosition);
  }

  return (
    <View testID="pin-map" style={style}>
      <RouteMap
        key={origin.mapKey}
        focus={{ positions: corners }}
        markers={createTownMarkers(origin.position)}
        circles={radiusM ? [{ id: 'radius', center: position, radiusM, ...circleStyle }] : []}
        onCameraChange={({ center }) => onChange(center)}
        controls={
          <IconButton
            icon="navigation"
            label={t('places.useMyLocation')}
            appearance="floating"
            isDisabled={isPending}
            onPress={() => requestPosition(movePin)}
          />
        }
        style={StyleSheet.absoluteFill}
      />
      <View style={[StyleSheet.absoluteFill, styles.pinLayer]}>
        <Svg width={34} height={PIN_HEIGHT} aria-hidden>
          <Path
            d="M17 45C13 35 1 28 1 17a16 16 0 0 1 32 0C33 28 21 35 17 45Z"
            fill={colors.ink}
            stroke={colors.onInk}
            strokeWidth={1.5}
          />
          <Circle cx={17} cy={17} r={6} fill={colors.highlight} />
        </Svg>
      </View>
      <View style={styles.notice}>
        <PositionFailureNotice failure={failure} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding puts the tip of the pin, and not its middle, at the centre of the map.
  pinLayer: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: PIN_HEIGHT,
    pointerEvents: 'none',
  },
  notice: { position: 'absolute', top: SPACE.x3, left: SPACE.x3, right: SPACE.x3 },
});
