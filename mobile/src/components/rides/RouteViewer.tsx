import {
  createReplayTimeline,
  decodeRideTrack,
  type ReplayFrame,
  type RideTrack,
} from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RouteMap } from '@/components/map/RouteMap';
import { createRouteMarkers } from '@/components/map/routeMarkers';
import { ActionButton } from '@/components/ui/ActionButton';
import type { MapLine, MapMarker } from '@/device/MapRenderer';
import { useReplay } from '@/hooks/useReplay';
import { CORNER, SPACE, TARGET_SIZE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { ElevationChart } from './ElevationChart';
import { ReplayControls } from './ReplayControls';
import { useRouteMapHeight } from './RoutePage';

interface RouteReplayProps {
  lines: MapLine[];
  endMarkers: MapMarker[];
  frames: ReplayFrame[];
  children: ReactNode;
}

/** The part that re-renders on every replay frame; `children` does not. */
function RouteReplay({ lines, endMarkers, frames, children }: RouteReplayProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const mapHeight = useRouteMapHeight();
  const replay = useReplay(frames);
  const canStartReplay = !replay.frame && replay.durationS > 0;
  return (
    <>
      <RouteMap
        style={{ height: mapHeight }}
        focus={{
          positions: frames,
          topInset: insets.top + SPACE.x8,
          bottomInset: TARGET_SIZE.finger + SPACE.x3,
        }}
        lines={lines}
        markers={[...endMarkers, ...createRouteMarkers({ rider: replay.frame })]}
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

/** At the zoom of a whole ride, the hidden parts are no larger than the markers on top of them. */
function dimMarker(marker: MapMarker): MapMarker {
  return { ...marker, content: <View style={styles.dimmed}>{marker.content}</View> };
}

interface RouteViewerProps {
  track: RideTrack;
  /** When given, the rest of `track` is dimmed. */
  sharedTrack?: RideTrack | null;
  /** Scrolls between the map and the elevation chart. */
  children: ReactNode;
}

export function RouteViewer({ track, sharedTrack, children }: RouteViewerProps): ReactNode {
  const { colors } = useTheme();
  const segments = decodeRideTrack(track);
  const frames = createReplayTimeline(segments);
  const endMarkers = createRouteMarkers({ start: frames[0], end: frames.at(-1) });
  const lines = sharedTrack
    ? [
        { id: 'hidden', segments, color: colors.controlBorder },
        { id: 'route', segments: decodeRideTrack(sharedTrack), color: colors.accent },
      ]
    : [{ id: 'route', segments, color: colors.accent }];
  return (
    <RouteReplay
      lines={lines}
      endMarkers={sharedTrack ? endMarkers.map(dimMarker) : endMarkers}
      frames={frames}
    >
      {children}
    </RouteReplay>
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.45 },
  replayButton: { borderRadius: CORNER.pill },
});
