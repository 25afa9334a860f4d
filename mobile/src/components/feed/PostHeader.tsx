import type { Post } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RiderRow } from '@/components/riders/RiderRow';
import { IconButton } from '@/components/ui/IconButton';
import type { OutboxEntry } from '@/lib/outbox/outboxEntry';
import { SPACE } from '@/theme/metrics';

import { useContentCaption } from './useContentCaption';

interface PostHeaderProps {
  post: Post;
  entry: OutboxEntry | undefined;
  onOpenMenu: () => void;
}

export function PostHeader({ post, entry, onOpenMenu }: PostHeaderProps): ReactNode {
  const { t } = useTranslation();
  const caption = useContentCaption(post, entry);
  const description = post.group ? `${post.group.name} · ${caption}` : caption;
  return (
    <View style={styles.header}>
      <RiderRow rider={post.author} description={description}>
        <IconButton icon="more-horizontal" label={t('feed.post.menu')} onPress={onOpenMenu} />
      </RiderRow>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginRight: -SPACE.x3, marginVertical: -SPACE.x2 },
});
