import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/components/media/PhotoImage';
import { PhotoUploadProgress } from '@/components/media/PhotoUploadProgress';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { getDisplayAspectRatio, type Photo } from '@/lib/media/photo';
import { openPhotoViewer } from '@/store/photoViewerStore';
import { CORNER, SPACE, TARGET_SIZE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

interface MessageBubbleProps {
  senderName: string;
  isOwn: boolean;
  body: string;
  photo: Photo | null | undefined;
  isSending?: boolean;
  onOpenDetails: () => void;
}

export function MessageBubble({
  senderName,
  isOwn,
  body,
  photo,
  isSending = false,
  onOpenDetails,
}: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      {photo && (
        <View style={[styles.photoLine, isOwn && styles.ownPhotoLine]}>
          <Touchable
            label={`${senderName}: ${t('chat.photo')}`}
            onPress={() => openPhotoViewer([photo], 0)}
            onLongPress={onOpenDetails}
            style={[styles.photo, { aspectRatio: getDisplayAspectRatio(photo) }]}
          >
            <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />
            {isSending && <PhotoUploadProgress photos={[photo]} />}
          </Touchable>
          <IconButton
            icon="more-vertical"
            label={t('chat.messageDetails')}
            onPress={onOpenDetails}
          />
        </View>
      )}
      {body !== '' && (
        <Touchable
          label={`${senderName}: ${body}`}
          onPress={onOpenDetails}
          onLongPress={onOpenDetails}
          style={[styles.bubble, isOwn ? styles.ownBubble : styles.receivedBubble]}
        >
          <Typography color={isOwn ? 'onAction' : 'text'}>{body}</Typography>
        </Touchable>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photoLine: { flexDirection: 'row', alignItems: 'center' },
  ownPhotoLine: { flexDirection: 'row-reverse' },
  photo: { width: '64%', overflow: 'hidden', borderRadius: CORNER.card },
  bubble: {
    maxWidth: '84%',
    minWidth: TARGET_SIZE.finger,
    minHeight: TARGET_SIZE.finger,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: CORNER.card,
  },
  ownBubble: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: SPACE.x1,
    backgroundColor: colors.action,
  },
  receivedBubble: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: SPACE.x1,
    backgroundColor: colors.control,
  },
}));
