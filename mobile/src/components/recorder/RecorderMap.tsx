import { getLiveSegments } from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RouteMap } from '@/components/map/RouteMap';
import { createRouteMarkers } from '@/components/map/routeMarkers';
import { SosButton } from '@/components/safety/SosButton';
import { IconButton } from '@/components/ui/IconButton';
import { useFollowedRoute } from '@/hooks/queries/useSavedRoutes';
import { useCurrentFix, useLocationAccess } from '@/hooks/useLocation';
import { navigateBack } from '@/lib/navigateBack';
import type { ActiveRide } from '@/lib/recorder/RideRecorder';
import { SPACE, TARGET_SIZE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { FollowedRouteButton } from './FollowedRouteButton';
import { RecorderStatusPill } from './RecorderStatusPill';

const FOLLOW_ZOOM = 14;
/** Fits the left edge's controls (minimize and the group ride) above the scale bar. */
const MIN_HEIGHT = 212;
const MIN_HEIGHT_WITH_ROUTE = 256;

export function RecorderMap({ ride }: { ride: ActiveRide | null }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [topBarHeight, setTopBarHeight] = useState(0);
  const { access, problem } = useLocationAccess();
  const currentFix = useCurrentFix();
  const position = ride?.recording.lastFix ?? currentFix;
  const segments = ride ? getLiveSegments(ride.liveLine) : [];
  const route = useFollowedRoute();
  const routeSegments = route?.segments ?? [];
  // Before Start, a followed route is shown whole.
  const isCenteredOnRider = !!position && (ride !== null || route === null);
  const target = isCenteredOnRider
    ? { center: position, zoom: FOLLOW_ZOOM }
    : { positions: routeSegments.flat() };
  const minHeight = insets.top + (route ? MIN_HEIGHT_WITH_ROUTE : MIN_HEIGHT);

  return (
    <View style={[styles.map, { minHeight }]}>
      <RouteMap
        style={StyleSheet.absoluteFill}
        focus={{ ...target, topInset: topBarHeight, bottomInset: route ? TARGET_SIZE.glove : 0 }}
        lines={[
          { id: 'followed', segments: routeSegments, color: colors.highlight },
          { id: 'live', segments, color: colors.accent },
        ]}
        markers={createRouteMarkers({ start: segments[0]?.[0], rider: position })}
        leadingControl={route && <FollowedRouteButton title={route.title} />}
        controls={<SosButton size="glove" />}
        controlSize="glove"
      />
      <View
        style={[styles.topBar, { paddingTop: insets.top + SPACE.x3 }]}
        onLayout={({ nativeEvent }) => setTopBarHeight(nativeEvent.layout.height)}
      >
        <IconButton
          icon="chevron-down"
          label={t('recorder.minimize')}
          appearance="floating"
          size="glove"
          onPress={navigateBack}
        />
        <View style={styles.statuses}>
          {!problem && (
            <RecorderStatusPill ride={ride} isLocating={access === 'granted' && !position} />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1 },
  topBar: {
    flexDirection: 'row',
    gap: SPACE.x3,
    paddingHorizontal: SPACE.x4,
    // Keeps the map tall enough for SOS beneath the statuses, however many lines they take.
    marginBottom: TARGET_SIZE.glove + SPACE.x8,
    pointerEvents: 'box-none',
  },
  statuses: { flex: 1, alignItems: 'flex-end', gap: SPACE.x2, pointerEvents: 'box-none' },
});
