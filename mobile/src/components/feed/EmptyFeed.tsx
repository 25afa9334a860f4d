import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RIDER_ROW_AVATAR_SIZE } from '@/components/riders/RiderRow';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useSuggestedRidersQuery } from '@/hooks/queries/useRiders';
import { SPACE } from '@/theme/metrics';

import { RiderResults } from './RiderResults';

export function EmptyFeed(): ReactNode {
  const { t } = useTranslation();
  const { data: riders = [], isLoading } = useSuggestedRidersQuery();
  if (!isLoading && riders.length === 0) {
    return (
      <StatusMessage
        icon="camera"
        title={t('profile.tabs.posts.emptyTitle')}
        message={t('profile.tabs.posts.emptyOwn')}
      />
    );
  }
  return (
    <View>
      <StatusMessage icon="users" title={t('feed.emptyTitle')} message={t('feed.emptyMessage')} />
      <View style={styles.suggestions}>
        {isLoading && <SkeletonRows pictureSize={RIDER_ROW_AVATAR_SIZE} isRound />}
        <RiderResults title={t('feed.search.suggestedRiders')} riders={riders} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginTop: -SPACE.x6 },
});
