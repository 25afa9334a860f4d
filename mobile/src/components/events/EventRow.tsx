import { isOpenEvent, type EventSummary } from '@kelok/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createRowStyle } from '@/components/ui/createRowStyle';
import { TONES } from '@/components/ui/Notice';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/hooks/useFormatter';
import { getEventKind } from '@/lib/events/eventForm';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { useEventStatus } from './useEventStatus';
import { useEventTimeLabel } from './useEventTimeLabel';

export const DATE_TILE_SIZE = 60;

interface EventRowProps {
  event: EventSummary;
  /** For a list that spans groups; the row otherwise names the kind of event. */
  showsGroupName?: boolean;
}

/** It includes the page's gutters. */
export function EventRow({ event, showsGroupName = false }: EventRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const status = useEventStatus(event);
  const timeLabel = useEventTimeLabel(event.startsAt);
  const isOpen = isOpenEvent(event);
  const description = showsGroupName ? event.groupName : t(`events.kinds.${getEventKind(event)}`);
  const countLabel = t('events.riderCount', { count: event.participantCount });

  return (
    <Touchable
      label={[event.title, timeLabel, description, countLabel, status?.label]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.push(`/event/${event.id}`)}
      style={styles.row}
    >
      <View style={[styles.tile, !isOpen && styles.pastTile]}>
        <Typography
          variant="condensedLabel"
          color={isOpen ? 'highlight' : 'textSubtle'}
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.month}
        >
          {formatter.formatDate(event.startsAt, 'month')}
        </Typography>
        <Typography
          variant="smallFigure"
          color={isOpen ? 'onInk' : 'textSubtle'}
          allowFontScaling={false}
        >
          {formatter.formatNumber(new Date(event.startsAt).getDate())}
        </Typography>
      </View>
      <View style={styles.text}>
        <Typography variant="subheading" numberOfLines={2}>
          {event.title}
        </Typography>
        <View style={styles.schedule}>
          <Typography variant="captionStrong">{timeLabel}</Typography>
          <Typography variant="caption" color="textSubtle" numberOfLines={1}>
            {description}
          </Typography>
        </View>
        <Typography variant="caption" color="textSubtle">
          {status && (
            <Typography
              variant="captionStrong"
              color={status.tone === 'highlight' ? 'accent' : TONES[status.tone].content}
            >{`${status.label} · `}</Typography>
          )}
          {countLabel}
        </Typography>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { ...createRowStyle(colors), paddingHorizontal: GUTTER },
  tile: {
    width: DATE_TILE_SIZE,
    height: DATE_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
    backgroundColor: colors.ink,
  },
  pastTile: { backgroundColor: colors.control },
  // Digits do not use the room that the line height keeps for accents.
  month: { marginTop: SPACE.x1, marginBottom: -SPACE.x1 },
  text: { flex: 1 },
  schedule: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.x2 },
}));
