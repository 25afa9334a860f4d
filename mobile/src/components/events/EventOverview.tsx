import type { GroupEvent } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { FigureColumns } from '@/components/ui/FigureColumns';
import { Heading } from '@/components/ui/Heading';
import { IconButton } from '@/components/ui/IconButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/hooks/useFormatter';
import { getEventKind, getMeetingPoint } from '@/lib/events/eventForm';
import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { MeetingPointMap } from './MeetingPointMap';
import { useEventStatus } from './useEventStatus';
import { useOpenInMaps } from './useOpenInMaps';

const EVENT_MAP_HEIGHT = 168;

/** What, when and where the event is. */
export function EventOverview({ event }: { event: GroupEvent }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const openInMaps = useOpenInMaps();
  const status = useEventStatus(event);
  const position = getMeetingPoint(event);
  // A 12-hour time ends in its day period, such as `AM`, which is set as the figure's unit.
  const [time = '', dayPeriod] = formatter.formatDate(event.startsAt, 'time').split(/\s/);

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
      <View style={styles.section}>
        <Typography variant="eyebrow" color="accent">
          {event.groupName}
        </Typography>
        <Heading>{event.title}</Heading>
        <View style={styles.badges}>
          <Badge
            label={t(`events.kinds.${getEventKind(event)}`)}
            icon={event.isGroupRide ? 'navigation' : 'coffee'}
          />
          {status && <Badge {...status} />}
        </View>
      </View>
      <FigureColumns
        columns={[
          {
            label: formatter.formatDate(event.startsAt, 'weekdayName'),
            value: formatter.formatNumber(new Date(event.startsAt).getDate()),
            unit: formatter.formatDate(event.startsAt, 'month'),
          },
          { label: t('events.time'), value: time, unit: dayPeriod },
          { label: t('events.riders'), value: formatter.formatNumber(event.participantCount) },
        ]}
      />
      <View style={styles.section}>
        <Typography variant="eyebrow" color="accent" role="heading">
          {t('events.meetingPoint')}
        </Typography>
        <Typography selectable>{event.meetText}</Typography>
      </View>
    </>
  );
}

export function EventOverviewSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <>
      <Skeleton height={EVENT_MAP_HEIGHT} borderRadius={0} />
      <View style={styles.skeleton}>
        <Skeleton width="30%" height={12} />
        <Skeleton width="80%" height={28} />
        <Skeleton width="35%" height={24} />
        <Skeleton height={72} />
        <Skeleton width="60%" height={16} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { height: EVENT_MAP_HEIGHT },
  directions: { position: 'absolute', right: SPACE.x4, bottom: SPACE.x6 },
  section: {
    gap: 2,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.x4,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  skeleton: { gap: SPACE.x3, padding: GUTTER },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.x2, marginTop: SPACE.x1 },
}));
