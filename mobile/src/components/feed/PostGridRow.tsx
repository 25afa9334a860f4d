import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PhotoImage } from '@/components/media/PhotoImage';
import { RouteOutline } from '@/components/rides/RouteOutline';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useFirstOutboxEntry } from '@/hooks/useOutboxEntries';
import { getPostContent, type ListedPost } from '@/lib/feed/pendingContent';
import type { OutboxEntry } from '@/lib/outbox/outboxEntry';
import { CORNER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { useContentCaption } from './useContentCaption';

export const POST_GRID_COLUMN_COUNT = 3;
const GAP = 2;
const MAX_TEXT_LINE_COUNT = 4;

function getMarkerIcon(post: ListedPost, entry: OutboxEntry | undefined): IconName | null {
  if (entry) return entry.failure ? 'alert-circle' : 'upload-cloud';
  if (post.hidden) return 'eye-off';
  return post.photoUrls.length > 1 ? 'copy' : null;
}

function PostTile({ post }: { post: ListedPost }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const entry = useFirstOutboxEntry(post.id);
  const caption = useContentCaption(post, entry);
  const size = (width - GAP * (POST_GRID_COLUMN_COUNT - 1)) / POST_GRID_COLUMN_COUNT;
  const { text, photos } = getPostContent(post);
  const markerIcon = getMarkerIcon(post, entry);
  const labelParts = [text || post.ride?.title, entry?.failure ? t('common.notSent') : caption];

  function renderPreview(): ReactNode {
    if (photos[0]) return <PhotoImage photo={photos[0]} style={StyleSheet.absoluteFill} />;
    if (post.ride || text === '')
      return <RouteOutline outline={post.ride?.outline ?? []} size={size} />;
    return (
      <View style={styles.text}>
        <Typography
          variant="captionStrong"
          numberOfLines={Math.max(1, Math.floor(MAX_TEXT_LINE_COUNT / fontScale))}
        >
          {text}
        </Typography>
      </View>
    );
  }

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.push(`/post/${post.id}`)}
      style={[styles.tile, { width: size, height: size }]}
    >
      {renderPreview()}
      {markerIcon && (
        <View style={styles.marker}>
          <Icon name={markerIcon} size={13} color="onInk" />
        </View>
      )}
    </Touchable>
  );
}

export function PostGridRow({ posts }: { posts: readonly ListedPost[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {posts.map((post) => (
        <PostTile key={post.id} post={post} />
      ))}
    </View>
  );
}

export function PostGridSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Array.from({ length: POST_GRID_COLUMN_COUNT }, (_, index) => (
        <View key={index} style={styles.skeleton} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: GAP, paddingBottom: GAP },
  tile: { overflow: 'hidden', backgroundColor: colors.ink },
  text: { flex: 1, justifyContent: 'center', padding: 10, backgroundColor: colors.control },
  marker: {
    position: 'absolute',
    top: SPACE.x2,
    right: SPACE.x2,
    padding: 5,
    borderRadius: CORNER.small,
    backgroundColor: colors.photoOverlay,
  },
  skeleton: { flex: 1, aspectRatio: 1, backgroundColor: colors.control },
}));
