import { isOpenEvent, type GroupEvent } from '@kelok/core';
import { FlashList } from '@shopify/flash-list';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OutboxFailureNotice } from '@/components/outbox/OutboxFailureNotice';
import { RiderRow } from '@/components/riders/RiderRow';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { PageFooter } from '@/components/ui/PageFooter';
import { PageHeader } from '@/components/ui/PageHeader';
import { Typography } from '@/components/ui/Typography';
import { useAccount } from '@/hooks/useAccount';
import { useFirstOutboxEntry } from '@/hooks/useOutboxEntries';
import { eventQueryKeys } from '@/lib/events/eventQueryKeys';
import { GUTTER, SPACE } from '@/theme/metrics';

import { EventMainButton } from './EventMainButton';
import { EventMenuButton } from './EventMenuButton';
import { EventOverview } from './EventOverview';

export function EventDetail({ event }: { event: GroupEvent }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const queryClient = useQueryClient();
  const entry = useFirstOutboxEntry(event.id);
  const refresh = useMutation({
    mutationFn: () => queryClient.refetchQueries({ queryKey: eventQueryKeys.detail(event.id) }),
  });
  const isOpen = isOpenEvent(event);

  return (
    <Page>
      <PageHeader
        eyebrow={event.groupName}
        title={event.title}
        actions={<EventMenuButton event={event} />}
      />
      <OfflineNotice />
      <FlashList
        data={event.participants}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <RiderRow
            rider={item}
            description={item.id === account.id ? t('events.you') : undefined}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={refresh.isPending}
        onRefresh={refresh.mutate}
        ListHeaderComponent={
          <>
            <EventOverview event={event} />
            <View style={styles.section}>
              {isOpen && event.isGroupRide && (
                <Notice tone="neutral" icon="shield" message={t('events.privacyNote')} />
              )}
              <Typography variant="eyebrow" color="accent" role="heading">
                {t('events.riders')}
              </Typography>
            </View>
          </>
        }
        ListEmptyComponent={
          <Typography color="textSubtle" style={styles.section}>
            {t('events.noRiders')}
          </Typography>
        }
      />
      {(isOpen || !!entry?.failure) && (
        <PageFooter>
          {entry?.failure ? (
            <OutboxFailureNotice entry={entry} />
          ) : (
            <EventMainButton event={event} />
          )}
        </PageFooter>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.x4, paddingHorizontal: GUTTER, paddingTop: SPACE.x4 },
});
