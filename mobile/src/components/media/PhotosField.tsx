import { MAX_PHOTO_COUNT } from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { FieldFrame, type FieldFrameProps } from '@/components/ui/FieldFrame';
import type { PhotoSource } from '@/device/PhotoService';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { getPhotoId, type Photo } from '@/lib/media/photo';
import { CORNER, SPACE } from '@/theme/metrics';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

import { PhotoSourceButtons } from './PhotoSourceButtons';
import { PhotoTile } from './PhotoTile';

export interface PhotosFieldProps extends FieldFrameProps {
  photos: readonly Photo[];
  onChange: (photos: Photo[]) => void;
  /** With 1, the photo is shown wide and a new one replaces it. */
  maxCount?: number;
}

export function PhotosField({
  photos,
  onChange,
  maxCount = MAX_PHOTO_COUNT,
  error,
  ...frameProps
}: PhotosFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [isLimitShown, setIsLimitShown] = useState(false);
  const { isBusy, pickPhotos } = usePhotoPicker(() => setIsLimitShown(true));
  const isSingle = maxCount === 1;
  const keptPhotos = isSingle ? [] : photos;
  const isNarrow = useIsNarrowScreen();
  const cellStyle = isSingle ? styles.wideCell : [styles.squareCell, isNarrow && styles.halfCell];

  async function addPhotos(source: PhotoSource): Promise<void> {
    // The system's picker would take a limit of 0 to mean no limit.
    if (keptPhotos.length >= maxCount) return setIsLimitShown(true);
    const pickedPhotos = await pickPhotos(source, maxCount - keptPhotos.length);
    if (pickedPhotos.length > 0) onChange([...keptPhotos, ...pickedPhotos]);
  }

  function changePhotos(changedPhotos: Photo[]): void {
    setIsLimitShown(false);
    onChange(changedPhotos);
  }

  return (
    <FieldFrame {...frameProps} error={isLimitShown ? t('media.limit', { maxCount }) : error}>
      {(photos.length > 0 || isBusy) && (
        <View style={[styles.grid, isBusy && styles.locked]}>
          {(isBusy ? keptPhotos : photos).map((photo) => (
            <View key={getPhotoId(photo)} style={cellStyle}>
              <View style={styles.tile}>
                <PhotoTile photo={photo} photos={photos} onChange={changePhotos} />
              </View>
            </View>
          ))}
          {isBusy && (
            <View style={cellStyle}>
              <View style={styles.tile}>
                <ActivityIndicator aria-label={t('common.loading')} color={colors.textSubtle} />
              </View>
            </View>
          )}
        </View>
      )}
      <PhotoSourceButtons isDisabled={isBusy} onSelect={(source) => void addPhotos(source)} />
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.x1 },
  // The picked photos are added to the list as it was when the picker opened.
  locked: { pointerEvents: 'none' },
  squareCell: { width: '33.33%', aspectRatio: 1, padding: SPACE.x1 },
  // With three in a narrow row, the remove button would reach the middle of its tile.
  halfCell: { width: '50%' },
  wideCell: { width: '100%', aspectRatio: 16 / 10, padding: SPACE.x1 },
  tile: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CORNER.control,
    backgroundColor: colors.control,
  },
}));
