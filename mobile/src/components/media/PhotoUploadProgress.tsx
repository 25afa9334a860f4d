import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Typography } from '@/components/ui/Typography';
import { isLocalPhoto, type Photo } from '@/lib/media/photo';
import { usePhotoUploadStore } from '@/store/photoUploadStore';
import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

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
    <View style={styles.overlay}>
      <Typography aria-hidden variant="captionStrong" color="onInk">
        {label}
      </Typography>
      <ProgressBar label={label} progress={percent / 100} isOnInk />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: SPACE.x1,
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.x2,
    paddingBottom: SPACE.x3,
    backgroundColor: colors.photoOverlay,
  },
}));
