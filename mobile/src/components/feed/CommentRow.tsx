import type { PostComment } from '@kelok/core';
import { useRecyclingState } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { RiderAvatar } from '@/components/riders/RiderAvatar';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useCommentOutboxEntry, useDeleteCommentMutation } from '@/hooks/queries/useComments';
import { openRiderProfile } from '@/lib/riders/openRiderProfile';
import { GUTTER, SPACE, TARGET_SIZE } from '@/theme/metrics';

import { ContentMenu } from './ContentMenu';
import { ContentNotice } from './ContentNotice';
import { LinkedText } from './LinkedText';
import { useContentCaption } from './useContentCaption';

export const COMMENT_AVATAR_SIZE = 34;

interface CommentRowProps {
  comment: PostComment;
  onEdit: (comment: PostComment) => void;
}

export function CommentRow({ comment, onEdit }: CommentRowProps): ReactNode {
  const { t } = useTranslation();
  const entry = useCommentOutboxEntry(comment.id);
  const caption = useContentCaption(comment, entry);
  const deletion = useDeleteCommentMutation();
  const [isMenuOpen, setIsMenuOpen] = useRecyclingState(false, [comment.id]);
  const { author } = comment;
  const openMenu = (): void => setIsMenuOpen(true);

  return (
    <>
      <Pressable accessible={false} onLongPress={openMenu} style={styles.row}>
        <Touchable
          label={author.username}
          onPress={() => openRiderProfile(author.id)}
          style={styles.avatar}
        >
          <RiderAvatar rider={author} size={COMMENT_AVATAR_SIZE} />
        </Touchable>
        <View style={styles.body}>
          <View style={styles.byline}>
            <Typography variant="captionStrong">{author.username}</Typography>
            <Typography variant="caption" color="textSubtle">
              {caption}
            </Typography>
          </View>
          <LinkedText text={comment.text} mentions={comment.mentions} />
          <ContentNotice content={comment} entry={entry} style={styles.notice} />
        </View>
        <IconButton icon="more-horizontal" label={t('feed.comment.menu')} onPress={openMenu} />
      </Pressable>
      {isMenuOpen && (
        <ContentMenu
          type="comment"
          content={comment}
          onEdit={entry?.failure ? undefined : () => onEdit(comment)}
          deleteContent={() => deletion.mutateAsync(comment)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingLeft: GUTTER,
    paddingRight: SPACE.x2,
    paddingVertical: SPACE.x2,
  },
  avatar: { width: TARGET_SIZE.finger, height: TARGET_SIZE.finger, paddingTop: 2 },
  body: { flex: 1 },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.x2 },
  notice: { marginTop: SPACE.x2 },
});
