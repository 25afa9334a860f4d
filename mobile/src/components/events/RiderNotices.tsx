import { calculateDistanceM, formatCoordinates, type LatLng, type Separation } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useAccount';
import type { TrackedRider } from '@/lib/events/trackedRiders';

import { RiderNotice } from './RiderNotice';
import { SIGNAL_ICONS } from './signalIcons';
import { useRiderLabels } from './useRiderLabels';

interface RiderNoticesProps {
  otherRiders: readonly TrackedRider[];
  separations: readonly Separation<TrackedRider>[];
  ownPosition: LatLng | null;
  onFollow: (riderId: string | null) => void;
}

/** Alerts first, then signals, then the riders who are away from the group. */
export function RiderNotices({
  otherRiders,
  separations,
  ownPosition,
  onFollow,
}: RiderNoticesProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { formatDistance } = useRiderLabels();

  function describeDistance({ position, precision, alertKind }: TrackedRider): string | null {
    const isAlertPosition = alertKind && position;
    if (precision !== 'exact' && !isAlertPosition) return t(`events.zones.${precision}.status`);
    if (!position) return t('events.live.positionUnknown');
    return (
      ownPosition &&
      t('events.live.distanceFromYou', {
        distance: formatDistance(calculateDistanceM(ownPosition, position)),
      })
    );
  }

  return (
    <>
      {otherRiders.map(
        (rider) =>
          rider.alertKind && (
            <RiderNotice
              key={rider.id}
              kind="alert"
              icon="alert-triangle"
              title={t(`events.alerts.${rider.alertKind}`, { username: rider.username })}
              details={[
                describeDistance(rider),
                // The no-break space keeps the latitude and the longitude on one line.
                rider.position && formatCoordinates(rider.position).replace(' ', '\u00A0'),
              ]}
              destination={rider.position}
              onPress={() => onFollow(rider.id)}
            />
          ),
      )}
      {otherRiders.map(
        (rider) =>
          rider.signal && (
            <RiderNotice
              key={rider.id}
              kind="signal"
              icon={SIGNAL_ICONS[rider.signal]}
              title={t(`events.signalNotices.${rider.signal}`, { username: rider.username })}
              details={[describeDistance(rider)]}
              onPress={() => onFollow(rider.id)}
            />
          ),
      )}
      {separations.map(({ rider: { id, username }, distanceM }) => (
        <RiderNotice
          key={id}
          kind="info"
          icon="user-x"
          title={
            id === account.id
              ? t('events.separation.own')
              : t('events.separation.other', { username })
          }
          details={[t('events.separation.distance', { distance: formatDistance(distanceM) })]}
          onPress={() => onFollow(id === account.id ? null : id)}
        />
      ))}
    </>
  );
}
