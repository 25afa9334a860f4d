import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import { PagedList } from '@/components/ui/PagedList';
import type { PostListState } from '@/hooks/queries/usePostLists';
import type { ListedPost } from '@/lib/feed/pendingContent';

import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';

interface PostListProps extends PostListState {
  header?: ReactElement;
  emptyState: ReactElement;
}

function renderPost({ item }: { item: ListedPost }): ReactElement {
  return <PostCard post={item} />;
}

export function PostList({ posts, query, header, emptyState }: PostListProps): ReactNode {
  return (
    <PagedList
      items={posts}
      query={query}
      renderItem={renderPost}
      ListHeaderComponent={header}
      emptyState={emptyState}
      skeleton={
        <>
          <PostSkeleton />
          <PostSkeleton />
        </>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
