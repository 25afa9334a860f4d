import type { ReplayFrame, ScreenPoint } from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, Line, Path, Svg } from 'react-native-svg';

import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/hooks/useFormatter';
import { GUTTER, SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { createElevationProfile } from './createElevationProfile';

const CHART_HEIGHT = 96;

interface ElevationChartProps {
  frames: readonly ReplayFrame[];
  /** The replay position. With none, the chart marks the highest point. */
  currentFrame: ReplayFrame | null;
  onSeek: (distanceM: number) => void;
}

function ChartCursor({ x, y }: ScreenPoint): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Line x1={x} x2={x} y1={y} y2={CHART_HEIGHT} stroke={colors.accent} strokeDasharray="2 3" />
      <Circle cx={x} cy={y} r={6} fill={colors.card} stroke={colors.accent} strokeWidth={3} />
    </>
  );
}

export function ElevationChart({ frames, currentFrame, onSeek }: ElevationChartProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const profile = createElevationProfile(frames, { width, height: CHART_HEIGHT });
  if (!profile) {
    return (
      <Typography color="textSubtle" style={styles.missing}>
        {t('rides.noElevation')}
      </Typography>
    );
  }

  const { distanceM, elevationM } = currentFrame ?? profile.summit;
  const formatDistance = (meters: number): string =>
    `${formatter.formatKilometers(meters)} ${t('common.units.km')}`;
  const seekToTouch = ({ x }: { x: number }): void => onSeek(profile.getDistanceM(x));
  // Only a horizontal drag scrubs, so that the page still scrolls from the chart.
  const pan = Gesture.Pan().runOnJS(true).activeOffsetX([-8, 8]).onUpdate(seekToTouch);
  const tap = Gesture.Tap().runOnJS(true).onStart(seekToTouch);

  return (
    <View style={styles.chart}>
      <View style={styles.row}>
        <Typography variant="subheading" role="heading">
          {t('rides.elevation')}
        </Typography>
        <Typography variant="caption" color="textSubtle" testID="elevation-readout">
          {`${formatDistance(distanceM)} · ${formatter.formatNumber(elevationM)} ${t('common.units.m')}`}
        </Typography>
      </View>
      <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
        <View
          aria-hidden
          testID="elevation-chart"
          collapsable={false}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Svg width={width} height={CHART_HEIGHT}>
            <Path d={profile.areaPath} fill={colors.accentSurface} />
            <Path
              d={profile.linePath}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {elevationM !== null && (
              <ChartCursor {...profile.getPoint({ distanceM, elevationM })} />
            )}
          </Svg>
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.row}>
        {[formatter.formatNumber(0), formatDistance(profile.totalDistanceM)].map((label) => (
          <Typography key={label} variant="caption" color="textSubtle">
            {label}
          </Typography>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingVertical: SPACE.x3, gap: SPACE.x1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
  },
  missing: { padding: GUTTER },
});
