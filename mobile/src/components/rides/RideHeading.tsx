import type { RideSummary } from '@kelok/core';
import { isSameYear } from 'date-fns/isSameYear';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OutboxFailureNotice } from '@/components/outbox/OutboxFailureNotice';
import { Badge } from '@/components/ui/Badge';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useFirstOutboxEntry } from '@/hooks/useOutboxEntries';
import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { VISIBILITY_ICONS } from './visibilityIcons';

export function RideHeading({ ride }: { ride: RideSummary }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const entry = useFirstOutboxEntry(ride.id);
  const dateStyle = isSameYear(useNow(60_000), ride.startedAt) ? 'weekday' : 'long';
  return (
    <View style={styles.heading}>
      <View>
        <Typography variant="eyebrow" color="accent">
          {formatter.formatDate(ride.startedAt, dateStyle)}
        </Typography>
        <Typography variant="heading" role="heading">
          {ride.title}
        </Typography>
      </View>
      <View style={styles.badges}>
        <Badge label={t(`rides.difficulty.${ride.difficulty}`)} />
        <Badge label={t(`rides.terrain.${ride.terrain}`)} />
        <Badge
          tone="neutral"
          icon={VISIBILITY_ICONS[ride.visibility]}
          label={t(`rides.visibility.${ride.visibility}`)}
        />
        {entry && !entry.failure && (
          <Badge tone="warning" icon="upload-cloud" label={t('rides.waitingToUpload')} />
        )}
      </View>
      {entry && <OutboxFailureNotice entry={entry} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: {
    gap: SPACE.x2,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.x4,
    borderBottomWidth: 2,
    borderBottomColor: colors.divider,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.x2 },
}));
