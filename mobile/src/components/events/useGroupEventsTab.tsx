import { EVENT_PERIODS, type EventPeriod } from '@kelok/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterChips } from '@/components/ui/FilterChips';
import type { ListTab } from '@/components/ui/ListTab';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useGroupEvents } from '@/hooks/queries/useEvents';
import { SPACE } from '@/theme/metrics';

import { DATE_TILE_SIZE, EventRow } from './EventRow';

export function useGroupEventsTab(
  groupId: string,
  isAdmin: boolean,
): ListTab & { periodFilter: ReactElement } {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<EventPeriod>('upcoming');
  const { events, query } = useGroupEvents(groupId, period);

  return {
    query,
    rows: events.map((event) => ({ id: event.id, element: <EventRow event={event} /> })),
    periodFilter: (
      <View style={styles.periods}>
        <FilterChips
          label={t('events.title')}
          options={EVENT_PERIODS}
          getOptionLabel={(option) => t(`events.periods.${option}`)}
          value={period}
          onChange={setPeriod}
        />
      </View>
    ),
    skeleton: <SkeletonRows pictureSize={DATE_TILE_SIZE} />,
    emptyState: (
      <StatusMessage
        icon="calendar"
        title={t(`events.empty.${period}`)}
        message={t(isAdmin ? 'events.empty.adminMessage' : 'events.empty.memberMessage')}
      />
    ),
  };
}

const styles = StyleSheet.create({ periods: { paddingBottom: SPACE.x1 } });
