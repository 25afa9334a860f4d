import {
  createReplayTimeline,
  decodeRideTrack,
  type ReplayFrame,
  type Ride,
  type TrackVertex,
} from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RouteMap } from '@/components/map/RouteMap';
import { createRouteMarkers } from '@/components/map/routeMarkers';
import { ActionButton } from '@/components/ui/ActionButton';
import { useReplay } from '@/hooks/useReplay';
import { CORNER, SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { ElevationChart } from './ElevationChart';
import { ReplayControls } from './ReplayControls';
import { RideHeading } from './RideHeading';
import { RideStatsGrid } from './RideStatsGrid';

interface RideReplayProps {
  segments: TrackVertex[][];
  frames: ReplayFrame[];
  children: ReactNode;
}

/** The part that re-renders on every replay frame; `children` does not. */
function RideReplay({ segments, frames, children }: RideReplayProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const replay = useReplay(frames);
  const canStartReplay = !replay.frame && replay.durationS > 0;
  return (
    <>
      <RouteMap
        style={styles.map}
        focus={{ positions: frames, topInset: insets.top + SPACE.x4, bottomInset: SPACE.x8 }}
        lines={[{ id: 'route', segments, color: colors.accent }]}
        markers={createRouteMarkers({ start: frames[0], end: frames.at(-1), rider: replay.frame })}
        controls={
          canStartReplay && (
            <ActionButton
              label={t('rides.replay.start')}
              icon="play"
              size="compact"
              onPress={replay.togglePlayback}
              style={styles.replayButton}
            />
          )
        }
      />
      {replay.frame && <ReplayControls replay={replay} />}
      <ScrollView>
        {children}
        <ElevationChart
          frames={frames}
          currentFrame={replay.frame}
          onSeek={(distanceM) => replay.seekTo('distanceM', distanceM)}
        />
      </ScrollView>
    </>
  );
}

export function RideDetail({ ride }: { ride: Ride }): ReactNode {
  const segments = decodeRideTrack(ride);
  return (
    <RideReplay segments={segments} frames={createReplayTimeline(segments)}>
      <RideHeading ride={ride} />
      <RideStatsGrid
        stats={ride}
        totalTimeS={(Date.parse(ride.endedAt) - Date.parse(ride.startedAt)) / 1000}
      />
    </RideReplay>
  );
}

const styles = StyleSheet.create({
  map: { height: '39%' },
  replayButton: { borderRadius: CORNER.pill },
});
