import { useRecyclingState } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { GroupPostMenu } from '@/components/groups/GroupPostMenu';
import { PhotoCarousel } from '@/components/media/PhotoCarousel';
import { Notice } from '@/components/ui/Notice';
import { Typography } from '@/components/ui/Typography';
import { useDeletePostMutation } from '@/hooks/queries/usePosts';
import { useFirstOutboxEntry } from '@/hooks/useOutboxEntries';
import { getPostContent, type ListedPost } from '@/lib/feed/pendingContent';
import { isPostDraftEmpty } from '@/lib/feed/postDraft';
import { createPostOperation } from '@/lib/feed/postOperations';
import { navigateBack } from '@/lib/navigateBack';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { AttachedRideCard } from './AttachedRideCard';
import { ContentMenu, type ContentMenuProps } from './ContentMenu';
import { ContentNotice } from './ContentNotice';
import { LinkedText } from './LinkedText';
import { PostActions } from './PostActions';
import { PostHeader } from './PostHeader';
import { PostText } from './PostText';
import { useOwnRideSummary } from './useOwnRideSummary';

function UnsentRideCard({ rideId }: { rideId: string }): ReactNode {
  const { ride } = useOwnRideSummary(rideId);
  return ride && <AttachedRideCard ride={ride} />;
}

interface PostCardProps {
  post: ListedPost;
  /** Given by the post's own screen, where the comment button focuses the field instead. */
  onFocusComment?: () => void;
}

/** It includes the page's gutters. Memoized, so that a change to one post renders one row. */
export const PostCard = memo(function PostCard({ post, onFocusComment }: PostCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const entry = useFirstOutboxEntry(post.id);
  const deletion = useDeletePostMutation();
  const [isMenuOpen, setIsMenuOpen] = useRecyclingState(false, [post.id]);
  const content = getPostContent(post);
  const text = content.text.trim();
  const isInList = !onFocusComment;
  const openMenu = (): void => setIsMenuOpen(true);
  const openPost = (): void => router.push(`/post/${post.id}`);
  const menuProps: ContentMenuProps = {
    type: 'post',
    content: post,
    onEdit: () => router.push(`/post/${post.id}/edit`),
    deleteContent: () => deletion.mutateAsync(post.id),
    onRemoved: isInList ? undefined : navigateBack,
    onClose: () => setIsMenuOpen(false),
  };

  return (
    <>
      <Pressable role="article" accessible={false} onLongPress={openMenu} style={styles.card}>
        <PostHeader post={post} entry={entry} onOpenMenu={openMenu} />
        <ContentNotice content={post} entry={entry} style={styles.inset} />
        {text !== '' && (
          <PostText
            text={text}
            mentions={post.mentions}
            onOpen={isInList ? openPost : undefined}
            onLongPress={openMenu}
          />
        )}
        <PhotoCarousel photos={content.photos} onLongPress={openMenu} />
        {!!content.rideId && (
          <View style={styles.inset}>
            {post.ride?.id === content.rideId ? (
              <AttachedRideCard ride={post.ride} onLongPress={openMenu} />
            ) : (
              <UnsentRideCard rideId={content.rideId} />
            )}
          </View>
        )}
        {isPostDraftEmpty(content) && (
          <Notice
            tone="neutral"
            icon="lock"
            message={t('feed.ride.unavailable')}
            style={styles.inset}
          />
        )}
        {isInList && post.mentioningComment && (
          <View style={[styles.inset, styles.quote]}>
            <Typography variant="captionStrong" color="textSubtle">
              {t('feed.comment.by', { username: post.mentioningComment.author.username })}
            </Typography>
            <LinkedText {...post.mentioningComment} />
          </View>
        )}
        {entry?.type !== createPostOperation.type && (
          <PostActions post={post} onComment={onFocusComment ?? openPost} />
        )}
      </Pressable>
      {isMenuOpen &&
        (post.group ? (
          <GroupPostMenu {...menuProps} group={post.group} />
        ) : (
          <ContentMenu {...menuProps} />
        ))}
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACE.x3,
    paddingVertical: SPACE.x3,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  inset: { marginHorizontal: GUTTER },
  quote: {
    gap: 2,
    padding: SPACE.x3,
    borderRadius: CORNER.control,
    backgroundColor: colors.control,
  },
}));
