import { isOpenEvent, type GroupEvent } from '@kelok/core';
import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OutboxFailureNotice } from '@/components/outbox/OutboxFailureNotice';
import { RiderRow } from '@/components/riders/RiderRow';
import { BackBar } from '@/components/ui/BackBar';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { PageFooter } from '@/components/ui/PageFooter';
import { Typography } from '@/components/ui/Typography';
import { useAccount } from '@/hooks/useAccount';
import { useFirstOutboxEntry } from '@/hooks/useOutboxEntries';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { GUTTER, SPACE } from '@/theme/metrics';

import { EventMainButton } from './EventMainButton';
import { EventMenuButton } from './EventMenuButton';
import { EventOverview } from './EventOverview';

interface EventDetailProps {
  event: GroupEvent;
  query: UseQueryResult;
}

export function EventDetail({ event, query }: EventDetailProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const entry = useFirstOutboxEntry(event.id);
  const refreshProps = usePullToRefresh(query);
  const isOpen = isOpenEvent(event);

  return (
    <Page>
      <BackBar>
        <EventMenuButton event={event} />
      </BackBar>
      <OfflineNotice />
      <FlashList
        // The query is disabled while the event's creation is in the outbox.
        {...(query.isEnabled && refreshProps)}
        data={event.participants}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <RiderRow
            rider={item}
            description={item.id === account.id ? t('events.you') : undefined}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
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
