import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StatusMessage } from '@/components/ui/StatusMessage';
import { Typography } from '@/components/ui/Typography';
import { useOutboxEntries } from '@/hooks/useOutboxEntries';
import { navigateBack } from '@/lib/navigateBack';
import { GUTTER, SPACE } from '@/theme/metrics';

import { OutboxEntryRow } from './OutboxEntryRow';

export function OutboxList(): ReactNode {
  const { t } = useTranslation();
  const entries = useOutboxEntries();
  if (entries.length === 0) {
    return (
      <StatusMessage
        icon="check"
        title={t('outbox.emptyTitle')}
        message={t('outbox.emptyMessage')}
        action={{ label: t('common.done'), onPress: navigateBack }}
      />
    );
  }
  const failedResourceIds = new Set(
    entries.filter(({ failure }) => failure).map(({ resourceId }) => resourceId),
  );
  return (
    <FlashList
      data={entries}
      keyExtractor={({ sequence }) => String(sequence)}
      ListHeaderComponent={
        <Typography color="textSubtle" style={styles.intro}>
          {t('outbox.intro')}
        </Typography>
      }
      renderItem={({ item }) => (
        <OutboxEntryRow entry={item} isBlocked={failedResourceIds.has(item.resourceId)} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: GUTTER, paddingTop: SPACE.x4, paddingBottom: SPACE.x2 },
});
