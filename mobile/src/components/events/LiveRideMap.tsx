import type { LatLng } from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RouteMap } from '@/components/map/RouteMap';
import { createRouteMarkers } from '@/components/map/routeMarkers';
import { IconButton } from '@/components/ui/IconButton';
import { useNow } from '@/hooks/useNow';
import { getUrgency, type TrackedRider } from '@/lib/events/trackedRiders';
import { SPACE } from '@/theme/metrics';

import { createMarkerCache } from './createMarkerCache';
import { createMeetingMarker } from './MeetingPointMap';

const FOLLOW_ZOOM = 15;
/** Keeps the label of an outermost marker in view. */
const LABEL_INSET = 36;

/** Null fits all riders. Each choice is a new object, so choosing again undoes a pan. */
export interface MapTarget {
  riderId: string | null;
}

interface LiveRideMapProps {
  otherRiders: readonly TrackedRider[];
  ownPosition: LatLng | null;
  meetingPoint: LatLng;
  target: MapTarget;
  /** Must keep its identity, because the markers hold on to it. */
  onTargetChange: (target: MapTarget) => void;
}

export function LiveRideMap({
  otherRiders,
  ownPosition,
  meetingPoint,
  target,
  onTargetChange,
}: LiveRideMapProps): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNow(1000);
  const [listMarkers] = useState(() => createMarkerCache((riderId) => onTargetChange({ riderId })));
  const followedPosition = otherRiders.find(({ id }) => id === target.riderId)?.position;
  const positions = [ownPosition, ...otherRiders.map(({ position }) => position)].filter(
    (position) => position !== null,
  );
  const isFollowed = ({ id }: TrackedRider): boolean => id === target.riderId;
  // Later markers are drawn on top, and keep their labels.
  const orderedRiders = [...otherRiders].sort(
    (a, b) => getUrgency(a) - getUrgency(b) || Number(isFollowed(a)) - Number(isFollowed(b)),
  );

  return (
    <RouteMap
      focus={
        followedPosition || positions.length < 2
          ? { center: followedPosition ?? positions[0] ?? meetingPoint, zoom: FOLLOW_ZOOM }
          : { positions, sideInset: LABEL_INSET, bottomInset: SPACE.x6 }
      }
      focusKey={target}
      markers={(zoom) => [
        createMeetingMarker(meetingPoint),
        ...listMarkers(orderedRiders, nowMs, zoom),
        ...createRouteMarkers({ rider: ownPosition }),
      ]}
      controlSize="glove"
      controls={
        followedPosition && (
          <IconButton
            icon="maximize"
            label={t('events.live.fitAll')}
            appearance="floating"
            size="glove"
            onPress={() => onTargetChange({ riderId: null })}
          />
        )
      }
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({ map: { flex: 1, minHeight: 184 } });
