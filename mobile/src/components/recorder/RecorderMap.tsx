import { getLiveSegments } from '@kelok/core';
import type { ReactNode } from 'react';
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
import { SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { FollowedRouteButton } from './FollowedRouteButton';
import { RecorderStatusPill } from './RecorderStatusPill';

const FOLLOW_ZOOM = 14;
const STATUS_PILLS_HEIGHT = 72;
const ROUTE_BUTTON_HEIGHT = 44;
const MIN_HEIGHT = 216;
/** Fits three controls down the left edge: minimize, the group ride and the followed route. */
const MIN_HEIGHT_WITH_ROUTE = 242;

export function RecorderMap({ ride }: { ride: ActiveRide | null }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { access, problem } = useLocationAccess();
  const currentFix = useCurrentFix();
  const position = ride?.recording.lastFix ?? currentFix;
  const segments = ride ? getLiveSegments(ride.liveLine) : [];
  const route = useFollowedRoute();
  const routeSegments = route?.segments ?? [];
  // Before Start, a followed route is shown whole.
  const isCenteredOnRider = !!position && (ride !== null || route === null);

  return (
    <View style={{ flex: 1, minHeight: route ? insets.top + MIN_HEIGHT_WITH_ROUTE : MIN_HEIGHT }}>
      <RouteMap
        style={StyleSheet.absoluteFill}
        focus={
          isCenteredOnRider
            ? { center: position, zoom: FOLLOW_ZOOM }
            : {
                positions: routeSegments.flat(),
                topInset: insets.top + STATUS_PILLS_HEIGHT,
                bottomInset: ROUTE_BUTTON_HEIGHT,
              }
        }
        lines={[
          { id: 'followed', segments: routeSegments, color: colors.highlight },
          { id: 'live', segments, color: colors.accent },
        ]}
        markers={createRouteMarkers({ start: segments[0]?.[0], rider: position })}
        leadingControl={route && <FollowedRouteButton title={route.title} />}
        controls={<SosButton size="glove" />}
        controlSize="glove"
      />
      <View style={[styles.topBar, { top: insets.top + SPACE.x3 }]}>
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
  topBar: {
    position: 'absolute',
    left: SPACE.x4,
    right: SPACE.x4,
    flexDirection: 'row',
    gap: SPACE.x3,
    pointerEvents: 'box-none',
  },
  statuses: { flex: 1, alignItems: 'flex-end', gap: SPACE.x2, pointerEvents: 'box-none' },
});
