import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyFeed } from '@/components/feed/EmptyFeed';
import { FeedToolbar } from '@/components/feed/FeedToolbar';
import { PostList } from '@/components/feed/PostList';
import { TabPage } from '@/components/shell/TabPage';
import { useFeedPosts } from '@/hooks/queries/usePostLists';

export default function FeedScreen(): ReactNode {
  const { t } = useTranslation();
  const list = useFeedPosts();
  return (
    <TabPage eyebrow={t('feed.eyebrow')} title={t('common.tabs.feed')}>
      <PostList {...list} header={<FeedToolbar />} emptyState={<EmptyFeed />} />
    </TabPage>
  );
}
