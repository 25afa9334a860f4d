import type { GroupEvent } from '@kelok/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RIDER_ROW_AVATAR_SIZE } from '@/components/riders/RiderRow';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { useGroupEvent } from '@/hooks/queries/useEvents';

import { EVENT_MAP_HEIGHT } from './EventOverview';

/** Loads the event of the route's `eventId`, and stands in for the screen until it has. */
export function EventLoader({
  renderEvent,
}: {
  renderEvent: (event: GroupEvent) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const { event, query } = useGroupEvent(eventId);
  if (event) return renderEvent(event);

  return (
    <Page>
      <PageHeader eyebrow={t('common.tabs.groups')} title={t('events.event')} />
      <QueryFallback
        query={query}
        skeleton={
          <>
            <Skeleton height={EVENT_MAP_HEIGHT} borderRadius={0} />
            <SkeletonRows pictureSize={RIDER_ROW_AVATAR_SIZE} isRound />
          </>
        }
      />
    </Page>
  );
}
