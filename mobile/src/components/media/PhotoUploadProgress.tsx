import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isLocalPhoto, type Photo } from '@/lib/media/photo';
import { usePhotoUploadStore } from '@/store/photoUploadStore';
import { SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { PhotoPill } from './PhotoPill';

/** Lies along the bottom edge of its parent while any of `photos` is being uploaded. */
export function PhotoUploadProgress({ photos }: { photos: readonly Photo[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const localIds = photos.filter(isLocalPhoto).map(({ id }) => id);
  const percent = usePhotoUploadStore((progressById) => {
    if (!localIds.some((id) => id in progressById)) return null;
    const total = localIds.reduce((sum, id) => sum + (progressById[id] ?? 0), 0);
    return Math.round((100 * total) / localIds.length);
  });
  if (percent === null) return null;

  const label = t('media.uploading', { percent });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <PhotoPill text={label} style={styles.label} />
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.photoOverlay,
  },
  fill: { height: SPACE.x1, backgroundColor: colors.highlight },
  label: { left: SPACE.x3, bottom: SPACE.x4 },
}));
