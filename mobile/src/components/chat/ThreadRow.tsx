import type { Thread } from '@kelok/core';
import { isSameDay } from 'date-fns/isSameDay';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoImage } from '@/components/media/PhotoImage';
import { CountBadge } from '@/components/ui/CountBadge';
import { createRowStyle } from '@/components/ui/createRowStyle';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useIsMuted } from '@/hooks/queries/useThreads';
import { useDayLabel } from '@/hooks/useDayLabel';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { CORNER, GUTTER } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { ThreadAvatar } from './ThreadAvatar';
import { useThreadPreview } from './useThreadPreview';
import { useThreadTitle } from './useThreadTitle';

export const THREAD_PICTURE_SIZE = 52;

function ThreadTime({ timestamp, isUnread }: { timestamp: string; isUnread: boolean }): ReactNode {
  const formatter = useFormatter();
  const dayLabel = useDayLabel(timestamp);
  const isToday = isSameDay(useNow(60_000), timestamp);
  return (
    <Typography
      variant={isUnread ? 'captionStrong' : 'caption'}
      color={isUnread ? 'accent' : 'textSubtle'}
    >
      {isToday ? formatter.formatDate(timestamp, 'time') : dayLabel}
    </Typography>
  );
}

function ThreadPicture({ thread }: { thread: Thread }): ReactNode {
  const styles = useStyles();
  if (!thread.listing?.photoUrl) return <ThreadAvatar thread={thread} size={THREAD_PICTURE_SIZE} />;
  return (
    <View>
      <PhotoImage photo={thread.listing.photoUrl} style={styles.listingPhoto} />
      <View style={styles.insetAvatar}>
        <ThreadAvatar thread={thread} size={24} />
      </View>
    </View>
  );
}

export const ThreadRow = memo(function ThreadRow({ thread }: { thread: Thread }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = useThreadTitle(thread);
  const preview = useThreadPreview(thread);
  const isMuted = useIsMuted(thread);
  const { id, listing, unreadCount, lastMessageAt } = thread;
  const isUnread = unreadCount > 0;
  const subject = thread.kind === 'listing' && (listing?.title ?? t('chat.listingUnavailable'));
  const labelParts = [
    title,
    subject,
    isUnread && t('chat.unreadCount', { unreadCount }),
    isMuted && t('chat.muted'),
    preview.text,
  ];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.push(`/messages/${id}`)}
      style={styles.row}
    >
      <ThreadPicture thread={thread} />
      <View style={styles.flexible}>
        <View style={styles.line}>
          <Typography variant="bodyStrong" numberOfLines={1} style={styles.flexible}>
            {title}
          </Typography>
          {lastMessageAt && (
            <ThreadTime timestamp={lastMessageAt} isUnread={isUnread && !isMuted} />
          )}
        </View>
        {subject && (
          <Typography variant="caption" numberOfLines={1}>
            {subject}
          </Typography>
        )}
        <View style={styles.line}>
          {preview.icon && <Icon name={preview.icon} size={14} color={preview.color} />}
          <Typography
            variant={isUnread ? 'captionStrong' : 'caption'}
            color={preview.color}
            numberOfLines={2}
            style={styles.flexible}
          >
            {preview.text}
          </Typography>
          {isMuted && <Icon name="bell-off" size={14} color="textSubtle" />}
          <CountBadge count={unreadCount} style={isMuted && styles.mutedBadge} />
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { ...createRowStyle(colors), gap: 14, paddingHorizontal: GUTTER },
  flexible: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 20 },
  listingPhoto: {
    width: THREAD_PICTURE_SIZE,
    height: THREAD_PICTURE_SIZE,
    borderRadius: CORNER.control,
  },
  insetAvatar: {
    position: 'absolute',
    right: -7,
    bottom: -7,
    padding: 2,
    borderRadius: CORNER.pill,
    backgroundColor: colors.background,
  },
  mutedBadge: { backgroundColor: colors.textSubtle },
}));
