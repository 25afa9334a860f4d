import type { GroupEvent } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { FigureColumns } from '@/components/ui/FigureColumns';
import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/hooks/useFormatter';
import { getEventKind, getMeetingPoint } from '@/lib/events/eventForm';
import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { MeetingPointMap } from './MeetingPointMap';
import { useEventStatus } from './useEventStatus';
import { useOpenInMaps } from './useOpenInMaps';

export const EVENT_MAP_HEIGHT = 168;

/** When and where the event is. */
export function EventOverview({ event }: { event: GroupEvent }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const openInMaps = useOpenInMaps();
  const status = useEventStatus(event);
  const position = getMeetingPoint(event);

  return (
    <>
      <View>
        <MeetingPointMap position={position} style={styles.map} />
        <View style={styles.directions}>
          <IconButton
            icon="navigation"
            label={t('events.directions')}
            appearance="floating"
            onPress={() => openInMaps(position)}
          />
        </View>
      </View>
      <FigureColumns
        columns={[
          {
            label: formatter.formatDate(event.startsAt, 'weekdayName'),
            value: formatter.formatNumber(new Date(event.startsAt).getDate()),
            unit: formatter.formatDate(event.startsAt, 'month'),
          },
          { label: t('events.time'), value: formatter.formatDate(event.startsAt, 'time') },
          { label: t('events.riders'), value: formatter.formatNumber(event.participantCount) },
        ]}
      />
      <View style={styles.meeting}>
        <View style={styles.badges}>
          <Badge
            label={t(`events.kinds.${getEventKind(event)}`)}
            icon={event.isGroupRide ? 'navigation' : 'coffee'}
          />
          {status && <Badge {...status} />}
        </View>
        <Typography variant="eyebrow" color="accent" role="heading">
          {t('events.meetingPoint')}
        </Typography>
        <Typography selectable>{event.meetText}</Typography>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { height: EVENT_MAP_HEIGHT },
  directions: { position: 'absolute', right: SPACE.x4, bottom: SPACE.x6 },
  meeting: {
    gap: SPACE.x1,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.x4,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.x2, marginBottom: SPACE.x3 },
}));
