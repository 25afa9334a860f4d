import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { PhotoImage } from '@/components/media/PhotoImage';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { LocalPhoto } from '@/lib/media/photo';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

interface DraftPhotosProps {
  photos: readonly LocalPhoto[];
  /** More photos are being prepared. */
  isBusy: boolean;
  onRemove: (photo: LocalPhoto) => void;
}

export function DraftPhotos({ photos, isBusy, onRemove }: DraftPhotosProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  if (photos.length === 0 && !isBusy) return null;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.strip}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          label={t('media.removePhotoAt', { position: index + 1 })}
          onPress={() => onRemove(photo)}
        >
          <PhotoImage photo={photo} style={styles.tile} />
          <View style={styles.removeBadge}>
            <Icon name="x" size={14} color="onInk" />
          </View>
        </Touchable>
      ))}
      {isBusy && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.textSubtle}
          style={styles.tile}
        />
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { gap: SPACE.x2, paddingHorizontal: GUTTER, paddingTop: SPACE.x3 },
  tile: { width: 72, height: 72, borderRadius: CORNER.control, backgroundColor: colors.control },
  removeBadge: {
    position: 'absolute',
    top: SPACE.x1,
    right: SPACE.x1,
    padding: SPACE.x1,
    borderRadius: CORNER.pill,
    backgroundColor: colors.photoOverlay,
  },
}));
