import { getTwistiness, type RideSummary } from '@kelok/core';
import { isSameYear } from 'date-fns/isSameYear';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OutboxFailureNotice } from '@/components/outbox/OutboxFailureNotice';
import { Badge } from '@/components/ui/Badge';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useFirstOutboxEntry } from '@/hooks/useOutboxEntries';

import { RouteHeading } from './RouteHeading';
import { VISIBILITY_ICONS } from './visibilityIcons';

export function RideHeading({ ride, isOwn }: { ride: RideSummary; isOwn: boolean }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const entry = useFirstOutboxEntry(ride.id);
  const dateStyle = isSameYear(useNow(60_000), ride.startedAt) ? 'weekday' : 'long';
  const badges = (
    <>
      <Badge label={t(`rides.difficulty.${ride.difficulty}`)} />
      <Badge label={t(`rides.terrain.${ride.terrain}`)} />
      {ride.outline.length > 0 && (
        <Badge label={t(`rides.twistiness.${getTwistiness(ride.curvatureScore)}`)} />
      )}
      {isOwn && (
        <Badge
          tone="neutral"
          icon={VISIBILITY_ICONS[ride.visibility]}
          label={t(`rides.visibility.${ride.visibility}`)}
        />
      )}
      {entry && !entry.failure && (
        <Badge tone="warning" icon="upload-cloud" label={t('rides.waitingToUpload')} />
      )}
    </>
  );
  return (
    <RouteHeading
      eyebrow={formatter.formatDate(ride.startedAt, dateStyle)}
      title={ride.title}
      badges={badges}
    >
      {entry && <OutboxFailureNotice entry={entry} />}
    </RouteHeading>
  );
}
