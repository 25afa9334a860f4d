import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RIDER_ROW_AVATAR_SIZE, RiderRow } from '@/components/riders/RiderRow';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { PagedList } from '@/components/ui/PagedList';
import { PageHeader } from '@/components/ui/PageHeader';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useRiderSearchQuery } from '@/hooks/queries/useRiders';
import { useAccount } from '@/hooks/useAccount';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { GUTTER, SPACE } from '@/theme/metrics';

export default function NewMessageScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const query = useRiderSearchQuery(searchText);

  return (
    <Page>
      <PageHeader eyebrow={t('common.tabs.messages')} title={t('chat.newMessage')} />
      <OfflineNotice />
      <SearchField
        label={t('chat.searchRiders')}
        value={text}
        onChangeText={setText}
        style={styles.search}
      />
      <PagedList
        items={(query.data ?? []).filter(({ id }) => id !== account.id)}
        query={query}
        renderItem={({ item }) => (
          <RiderRow rider={item} onPress={() => router.replace(`/messages/with/${item.id}`)} />
        )}
        skeleton={<SkeletonRows isRound pictureSize={RIDER_ROW_AVATAR_SIZE} />}
        emptyState={
          <StatusMessage
            icon="search"
            title={t(searchText ? 'chat.noRidersTitle' : 'chat.findRiderTitle')}
            message={t('chat.findRiderMessage')}
          />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginTop: SPACE.x4, marginBottom: SPACE.x2 },
});
