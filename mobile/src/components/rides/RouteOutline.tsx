import { decodePolyline, fitCamera } from '@kelok/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { createRoutePath } from '@/components/map/createSvgPath';
import { Icon } from '@/components/ui/Icon';
import { CORNER } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

const ROUTE_SIZE_RATIO = 0.72;

/** A ride's shape in amber on an ink tile; far lighter than a map view, so it suits list rows. */
export function RouteOutline({
  outline,
  size,
}: {
  outline: readonly string[];
  size: number;
}): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const segments = outline.map(decodePolyline);
  const routeSize = size * ROUTE_SIZE_RATIO;
  const camera = fitCamera(segments.flat(), { width: routeSize, height: routeSize });
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      {camera ? (
        <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
          <Path
            d={createRoutePath(segments, camera.center, camera.zoom)}
            fill="none"
            stroke={colors.highlight}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Icon name="navigation" color="highlight" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
    backgroundColor: colors.ink,
  },
}));
