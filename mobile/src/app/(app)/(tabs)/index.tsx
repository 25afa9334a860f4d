import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyFeed } from '@/components/feed/EmptyFeed';
import { FeedSearchButton } from '@/components/feed/FeedSearchButton';
import { PostList } from '@/components/feed/PostList';
import { TabPage } from '@/components/shell/TabPage';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { useFeedPosts } from '@/hooks/queries/usePostLists';

export default function FeedScreen(): ReactNode {
  const { t } = useTranslation();
  const list = useFeedPosts();
  return (
    <TabPage eyebrow={t('feed.eyebrow')} title={t('common.tabs.feed')}>
      <PostList {...list} header={<FeedSearchButton />} emptyState={<EmptyFeed />} />
      <FloatingButton
        icon="plus"
        label={t('feed.composer.title')}
        onPress={() => router.push('/compose')}
      />
    </TabPage>
  );
}
