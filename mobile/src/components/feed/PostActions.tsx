import type { Post } from '@kelok/core';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useLike } from '@/hooks/queries/usePosts';
import { useErrorToast } from '@/hooks/useErrorText';
import { useFormatter } from '@/hooks/useFormatter';
import { GUTTER, SPACE, TARGET_SIZE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { SharePostButton } from './SharePostButton';

/** Drawn here, because the icon font has outlines only. */
const HEART_PATH =
  'M12 21 3.4 12.2A5.3 5.3 0 0 1 10.9 4.7L12 5.8 13.1 4.7A5.3 5.3 0 0 1 20.6 12.2Z';

interface PostActionsProps {
  post: Post;
  onComment: () => void;
}

export function PostActions({ post, onComment }: PostActionsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const showError = useErrorToast();
  const { isLiked, likeCount, toggleLike } = useLike(post);

  function handleLikePress(): void {
    void selectionAsync();
    toggleLike().catch(showError);
  }

  return (
    <View style={styles.actions}>
      <Touchable
        label={`${t(isLiked ? 'feed.unlike' : 'feed.like')}, ${t('feed.likeCount', { count: likeCount })}`}
        onPress={handleLikePress}
        style={styles.action}
      >
        <Svg width={22} height={22} viewBox="0 0 24 24">
          <Path
            d={HEART_PATH}
            fill={isLiked ? colors.accent : 'none'}
            stroke={isLiked ? colors.accent : colors.text}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
        <Typography variant="bodyStrong">{formatter.formatNumber(likeCount)}</Typography>
      </Touchable>
      <Touchable
        label={t('feed.commentCount', { count: post.commentCount })}
        onPress={onComment}
        style={styles.action}
      >
        <Icon name="message-circle" />
        <Typography variant="bodyStrong">{formatter.formatNumber(post.commentCount)}</Typography>
      </Touchable>
      <View style={styles.share}>
        <SharePostButton post={post} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    marginVertical: -SPACE.x2,
    paddingHorizontal: GUTTER - SPACE.x3,
  },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TARGET_SIZE.finger,
    paddingHorizontal: SPACE.x3,
  },
  share: { marginLeft: 'auto' },
});
