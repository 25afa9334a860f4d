import { getTwistiness } from '@kelok/core';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/ui/QueryFallback';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useSavedRoutesQuery } from '@/hooks/queries/useSavedRoutes';

import { RIDE_OUTLINE_SIZE, RouteRow } from './RouteRow';

interface SavedRouteListProps {
  header: ReactElement;
  onDiscover: () => void;
}

export function SavedRouteList({ header, onDiscover }: SavedRouteListProps): ReactNode {
  const { t } = useTranslation();
  const query = useSavedRoutesQuery();
  return (
    <FlashList
      data={query.data ?? []}
      keyExtractor={(route) => route.id}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: route }) => (
        <RouteRow
          route={route}
          caption={{
            icon: 'bookmark',
            text: t(`rides.twistiness.${getTwistiness(route.curvatureScore)}`),
          }}
          onPress={() => router.push(`/saved-route/${route.id}`)}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        query.data ? (
          <StatusMessage
            icon="bookmark"
            title={t('rides.saved.emptyTitle')}
            message={t('rides.saved.emptyMessage')}
            action={{ label: t('rides.saved.findRoutes'), onPress: onDiscover }}
          />
        ) : (
          <QueryFallback
            query={query}
            skeleton={<SkeletonRows pictureSize={RIDE_OUTLINE_SIZE} />}
          />
        )
      }
    />
  );
}
