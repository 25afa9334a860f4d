import type { RiderSummary } from '@kelok/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RIDER_ROW_AVATAR_SIZE } from '@/components/riders/RiderRow';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { GUTTER, SPACE } from '@/theme/metrics';

interface RiderSearchListProps<Rider> {
  text: string;
  onChangeText: (text: string) => void;
  /** The debounced `text` for which `query` runs. */
  searchText: string;
  riders: readonly Rider[];
  query: UseInfiniteQueryResult;
  renderRider: (rider: Rider) => ReactElement;
  /** The title of an empty list while `searchText` is empty. */
  promptTitle: string;
  /** Hidden during a search, because it would push the results under the keyboard. */
  header?: ReactElement;
}

/** A username search field above its results. */
export function RiderSearchList<Rider extends RiderSummary>({
  text,
  onChangeText,
  searchText,
  riders,
  query,
  renderRider,
  promptTitle,
  header,
}: RiderSearchListProps<Rider>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SearchField
        label={t('chat.searchRiders')}
        value={text}
        onChangeText={onChangeText}
        style={styles.search}
      />
      <PagedList
        items={riders}
        query={query}
        renderItem={({ item }) => renderRider(item)}
        ListHeaderComponent={text === '' ? header : null}
        skeleton={<SkeletonRows isRound pictureSize={RIDER_ROW_AVATAR_SIZE} />}
        emptyState={
          <StatusMessage
            icon="search"
            title={searchText ? t('chat.noRidersTitle') : promptTitle}
            message={t('chat.findRiderMessage')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginTop: SPACE.x4, marginBottom: SPACE.x2 },
});
