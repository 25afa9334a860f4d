import type { PostComment } from '@kelok/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ActionButton } from '@/components/ui/ActionButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Typography } from '@/components/ui/Typography';
import { useComments } from '@/hooks/queries/useComments';
import { useFirstOutboxEntry } from '@/hooks/useOutboxEntries';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { ListedPost } from '@/lib/feed/pendingContent';
import { createPostOperation } from '@/lib/feed/postOperations';
import { GUTTER, SPACE } from '@/theme/metrics';

import { CommentBar, type CommentEdit } from './CommentBar';
import { COMMENT_AVATAR_SIZE, CommentRow } from './CommentRow';
import { PostCard } from './PostCard';

interface PostDetailProps {
  post: ListedPost;
  postQuery: UseQueryResult;
}

/** Comments read downwards from the oldest loaded one, so unlike in `PagedList` more load above. */
export function PostDetail({ post, postQuery }: PostDetailProps): ReactNode {
  const { t } = useTranslation();
  const { comments, query } = useComments(post.id);
  const isPublished = useFirstOutboxEntry(post.id)?.type !== createPostOperation.type;
  const listRef = useRef<FlashListRef<PostComment>>(null);
  const inputRef = useRef<TextInput>(null);
  const [edit, setEdit] = useState<CommentEdit | null>(null);
  const activeEdit = comments.some(({ id }) => id === edit?.id) ? edit : null;
  const refreshProps = usePullToRefresh(postQuery, query.refetch);
  const animated = !useReducedMotion();

  function focusInput(): void {
    inputRef.current?.focus();
  }

  function startEdit(comment: PostComment): void {
    setEdit(comment);
    focusInput();
  }

  const commentsHeading = (
    <View style={styles.heading}>
      <Typography variant="subheading" role="heading">
        {t('feed.comment.heading')}
      </Typography>
      {query.hasNextPage && (
        <ActionButton
          label={t('feed.comment.loadEarlier')}
          appearance="link"
          size="compact"
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </View>
  );
  const emptyState = query.data ? (
    <Typography color="textSubtle" style={styles.empty}>
      {t('feed.comment.empty')}
    </Typography>
  ) : (
    <QueryFallback
      query={query}
      skeleton={<SkeletonRows pictureSize={COMMENT_AVATAR_SIZE} isRound />}
    />
  );

  return (
    <>
      <FlashList
        {...refreshProps}
        ref={listRef}
        data={comments}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CommentRow comment={item} onEdit={startEdit} />}
        ListHeaderComponent={
          <>
            <PostCard post={post} onFocusComment={focusInput} />
            {isPublished && commentsHeading}
          </>
        }
        ListEmptyComponent={isPublished ? emptyState : null}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.list}
      />
      {isPublished && (
        <CommentBar
          postId={post.id}
          inputRef={inputRef}
          edit={activeEdit}
          onEditChange={setEdit}
          onAdded={() => listRef.current?.scrollToEnd({ animated })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SPACE.x4 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.x4,
    paddingBottom: SPACE.x1,
  },
  empty: { paddingHorizontal: GUTTER },
});
