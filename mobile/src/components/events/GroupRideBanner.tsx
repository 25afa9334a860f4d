import type { EventSummary } from '@kelok/core';
import { differenceInHours } from 'date-fns/differenceInHours';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useOwnEvents } from '@/hooks/queries/useEvents';
import { useSharedEventId } from '@/hooks/queries/useLiveRide';
import { useNow } from '@/hooks/useNow';
import { GUTTER, SPACE, TARGET_SIZE } from '@/theme/metrics';
import { useIsShortScreen } from '@/theme/useIsShortScreen';
import { createThemedStyles } from '@/theme/useTheme';

import { useEventTimeLabel } from './useEventTimeLabel';

/** A ride further ahead does not deserve room on the recorder. */
const MAX_LEAD_HOURS = 24;

function RideLink({ ride, isSharing }: { ride: EventSummary; isSharing: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShort = useIsShortScreen();
  const insets = useSafeAreaInsets();
  const timeLabel = useEventTimeLabel(ride.startsAt);
  const isLive = ride.state === 'live';
  const liveLabel = t(isSharing ? 'events.live.sharing' : 'events.status.live');
  const status = isLive ? liveLabel : timeLabel;
  const label = `${status}: ${ride.title}`;
  const icon = isLive ? 'radio' : 'calendar';

  function openRide(): void {
    // The recorder and the live map link to each other, so each replaces the other in the stack.
    if (isLive) router.replace(`/event/${ride.id}/live`);
    else router.push(`/event/${ride.id}`);
  }

  // On a short screen the banner would crop the figures, so a button on the map replaces it.
  if (isShort) {
    return (
      <View style={[styles.mapButton, { marginTop: insets.top }]}>
        <IconButton icon={icon} label={label} appearance="filled" size="glove" onPress={openRide} />
      </View>
    );
  }
  return (
    <Touchable label={label} onPress={openRide} style={styles.banner}>
      <Icon name={icon} size={22} color="highlight" />
      <View style={styles.text}>
        <Typography variant="eyebrow" color="highlight" numberOfLines={1}>
          {status}
        </Typography>
        <Typography variant="subheading" color="onInk" numberOfLines={1}>
          {ride.title}
        </Typography>
      </View>
      <Icon name="chevron-right" color="onInk" />
    </Touchable>
  );
}

/** Leads from the recorder to the rider's live or next group ride. */
export function GroupRideBanner(): ReactNode {
  const nowMs = useNow(60_000);
  const sharedEventId = useSharedEventId();
  const rides = useOwnEvents().filter(
    ({ isGroupRide, state, startsAt }) =>
      isGroupRide && (state === 'live' || differenceInHours(startsAt, nowMs) < MAX_LEAD_HOURS),
  );
  const ride = rides.find(({ id }) => id === sharedEventId) ?? rides[0];
  return ride && <RideLink ride={ride} isSharing={ride.id === sharedEventId} />;
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x3,
    minHeight: TARGET_SIZE.glove,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.ink,
  },
  text: { flex: 1 },
  // Beneath the button that minimizes the recorder.
  mapButton: { position: 'absolute', left: SPACE.x4, top: TARGET_SIZE.glove + SPACE.x6 },
}));
