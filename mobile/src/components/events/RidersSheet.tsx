import { calculateDistanceM, isStalePosition, type GroupEvent, type LatLng } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RiderAvatar } from '@/components/riders/RiderAvatar';
import { RIDER_ROW_AVATAR_SIZE } from '@/components/riders/RiderRow';
import { ActionButton } from '@/components/ui/ActionButton';
import { createRowStyle } from '@/components/ui/createRowStyle';
import { Figure } from '@/components/ui/Figure';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useNow } from '@/hooks/useNow';
import { getUrgency, type TrackedRider } from '@/lib/events/trackedRiders';
import { SPACE, TARGET_SIZE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { useEventActions } from './useEventActions';
import { calculateDisplayedAgeS, useRiderLabels } from './useRiderLabels';

interface RiderDistanceRowProps {
  rider: TrackedRider;
  /** Infinity when either position is unknown. */
  distanceM: number;
  nowMs: number;
  isFollowed: boolean;
  onPress: () => void;
}

function RiderDistanceRow({
  rider,
  distanceM,
  nowMs,
  isFollowed,
  onPress,
}: RiderDistanceRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAge, formatDistance, getDistanceFigure } = useRiderLabels();
  const { username, position, precision, signal, alertKind } = rider;
  const hasDistance = Number.isFinite(distanceM);
  const age = position && formatAge(calculateDisplayedAgeS(position, nowMs));
  const description = [
    alertKind && t('events.alerts.needsHelp'),
    signal && t(`events.signals.${signal}`),
    precision === 'exact'
      ? !position && t('events.live.notSharing')
      : !alertKind && t(`events.zones.${precision}.status`),
    position && isStalePosition(position, nowMs) ? t('events.age.stale', { age }) : age,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable
      label={[username, description, hasDistance && formatDistance(distanceM)]
        .filter(Boolean)
        .join(', ')}
      aria-selected={isFollowed}
      onPress={onPress}
      style={styles.row}
    >
      <RiderAvatar rider={rider} size={RIDER_ROW_AVATAR_SIZE} />
      <View style={styles.fill}>
        <Typography variant="bodyStrong" numberOfLines={1}>
          {username}
        </Typography>
        <Typography variant="caption" color={alertKind ? 'statusError' : 'textSubtle'}>
          {description}
        </Typography>
      </View>
      {isFollowed && <Icon name="crosshair" color="accent" />}
      {hasDistance && <Figure variant="smallFigure" {...getDistanceFigure(distanceM)} />}
    </Touchable>
  );
}

interface RidersSheetProps {
  event: GroupEvent;
  otherRiders: readonly TrackedRider[];
  ownPosition: LatLng | null;
  followedRiderId: string | null;
  onFollow: (riderId: string | null) => void;
  onClose: () => void;
}

export function RidersSheet({
  event,
  otherRiders,
  ownPosition,
  followedRiderId,
  onFollow,
  onClose,
}: RidersSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const nowMs = useNow(1000);
  const runAction = useEventActions(event);
  const rows = otherRiders
    .map((rider) => ({
      rider,
      distanceM:
        ownPosition && rider.position ? calculateDistanceM(ownPosition, rider.position) : Infinity,
    }))
    .sort((a, b) => getUrgency(b.rider) - getUrgency(a.rider) || a.distanceM - b.distanceM);

  return (
    <Sheet
      title={t('events.riders')}
      onClose={onClose}
      footer={
        <>
          <ActionButton
            label={t('events.live.fitAll')}
            size="glove"
            onPress={() => onFollow(null)}
            style={styles.fill}
          />
          {event.viewerRole === 'admin' && (
            <ActionButton
              label={t('events.actions.end')}
              appearance="outlined"
              size="glove"
              onPress={() => runAction('end')}
              style={styles.fill}
            />
          )}
        </>
      }
    >
      <Typography variant="caption" color="textSubtle">
        {t(event.participantCount > 1 ? 'events.live.followHint' : 'events.live.noOtherRiders')}
      </Typography>
      {rows.map(({ rider, distanceM }) => (
        <RiderDistanceRow
          key={rider.id}
          rider={rider}
          distanceM={distanceM}
          nowMs={nowMs}
          isFollowed={rider.id === followedRiderId}
          onPress={() => onFollow(rider.id)}
        />
      ))}
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  row: { ...createRowStyle(colors), minHeight: TARGET_SIZE.glove, paddingVertical: SPACE.x2 },
}));
