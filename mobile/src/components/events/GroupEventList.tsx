import { EVENT_PERIODS, type EventPeriod } from '@kelok/core';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterChips } from '@/components/ui/FilterChips';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/FloatingButton';
import { PagedList } from '@/components/ui/PagedList';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useGroupEvents } from '@/hooks/queries/useEvents';
import { SPACE } from '@/theme/metrics';

import { DATE_TILE_SIZE, EventRow } from './EventRow';

interface GroupEventListProps {
  group: { id: string; name: string };
  isAdmin: boolean;
  /** Scrolls with the list. */
  header?: ReactElement;
  /** Refreshes the header's data together with the list. */
  onRefresh?: () => void;
}

export function GroupEventList({
  group: { id: groupId, name: groupName },
  isAdmin,
  header,
  onRefresh,
}: GroupEventListProps): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<EventPeriod>('upcoming');
  const { events, query } = useGroupEvents(groupId, period);

  return (
    <>
      <PagedList
        items={events}
        query={query}
        onRefresh={onRefresh}
        renderItem={({ item }) => <EventRow event={item} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            {header}
            <View style={styles.periods}>
              <FilterChips
                label={t('events.title')}
                options={EVENT_PERIODS}
                getOptionLabel={(option) => t(`events.periods.${option}`)}
                value={period}
                onChange={setPeriod}
              />
            </View>
          </>
        }
        skeleton={<SkeletonRows pictureSize={DATE_TILE_SIZE} />}
        emptyState={
          <StatusMessage
            icon="calendar"
            title={t(`events.empty.${period}`)}
            message={t(isAdmin ? 'events.empty.adminMessage' : 'events.empty.memberMessage')}
          />
        }
      />
      {isAdmin && (
        <FloatingButton
          icon="plus"
          label={t('events.plan')}
          onPress={() => router.push({ pathname: '/event/new', params: { groupId, groupName } })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  periods: { paddingBottom: SPACE.x1 },
});
