import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { ActionButton } from './ActionButton';
import { QueryFallback } from './QueryFallback';

type ForwardedProp =
  'renderItem' | 'ListHeaderComponent' | 'numColumns' | 'getItemType' | 'contentContainerStyle';

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, ForwardedProp> {
  items: readonly Item[];
  query: UseInfiniteQueryResult;
  skeleton: ReactNode;
  emptyState: ReactElement;
  /** Refreshes the header's data together with the list. */
  onRefresh?: () => void;
}

/** A virtualized list with paging, pull to refresh, and the loading, empty and error states. */
export function PagedList<Item extends { id: string }>({
  items,
  query,
  skeleton,
  emptyState,
  onRefresh,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const refreshProps = usePullToRefresh(query, onRefresh);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <FlashList
      {...listProps}
      {...refreshProps}
      data={items}
      keyExtractor={(item) => item.id}
      // FlashList keeps the scroll position by default, which hides a new first row.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      onEndReached={loadNextPage}
      contentContainerStyle={[items.length === 0 && styles.emptyContent, contentContainerStyle]}
      ListFooterComponentStyle={styles.footerContainer}
      ListEmptyComponent={
        query.data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : emptyState
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && <ActivityIndicator color={colors.textSubtle} />}
          {query.hasNextPage && !query.isFetching && (
            <ActionButton label={t('common.loadMore')} appearance="link" onPress={loadNextPage} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  // Takes a third of an empty list's free space, which keeps its message above the keyboard.
  footerContainer: { flexGrow: 0.5 },
  footer: { padding: SPACE.x4 },
});
