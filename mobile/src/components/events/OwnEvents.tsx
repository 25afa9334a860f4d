import type { EventSummary } from '@kelok/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useOwnEvents } from '@/hooks/queries/useEvents';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { EventRow } from './EventRow';

const COLLAPSED_ROW_COUNT = 2;

function LiveRideCard({ ride }: { ride: EventSummary }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      label={`${t('events.openLiveMap')}: ${ride.title}`}
      onPress={() => router.push(`/event/${ride.id}/live`)}
      style={styles.card}
    >
      <View style={styles.text}>
        <Typography variant="eyebrow" color="highlight">
          {t('events.status.live')}
        </Typography>
        <Typography variant="smallFigure" color="onInk" numberOfLines={2}>
          {ride.title}
        </Typography>
        <Typography variant="caption" color="onInkSubtle" numberOfLines={2}>
          {`${t('events.riderCount', { count: ride.participantCount })} · ${ride.groupName}`}
        </Typography>
      </View>
      <View style={styles.circle}>
        <Icon name="radio" size={24} color="onHighlight" />
      </View>
    </Touchable>
  );
}

/** The rider's live rides and next events, with the page's gutters. It draws nothing if there are none. */
export function OwnEvents(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const events = useOwnEvents();
  const [isExpanded, setIsExpanded] = useState(false);
  const plannedEvents = events.filter(({ state }) => state === 'planned');
  const visibleEvents = isExpanded ? plannedEvents : plannedEvents.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <>
      {events.map(
        (event) => event.state === 'live' && <LiveRideCard key={event.id} ride={event} />,
      )}
      {plannedEvents.length > 0 && (
        <Typography variant="eyebrow" color="accent" role="heading" style={styles.heading}>
          {t('events.nextEvents')}
        </Typography>
      )}
      {visibleEvents.map((event) => (
        <EventRow key={event.id} event={event} showsGroupName />
      ))}
      {visibleEvents.length < plannedEvents.length && (
        <ActionButton
          label={t('events.showAll')}
          appearance="link"
          size="compact"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x3,
    marginHorizontal: GUTTER,
    marginTop: SPACE.x3,
    padding: SPACE.x4,
    borderRadius: CORNER.card,
    backgroundColor: colors.ink,
  },
  text: { flex: 1 },
  circle: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
    backgroundColor: colors.highlight,
  },
  heading: { paddingHorizontal: GUTTER, paddingTop: SPACE.x4 },
}));
