import type { ReportSnapshot } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoImage } from '@/components/media/PhotoImage';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { openPhotoViewer } from '@/store/photoViewerStore';
import { CORNER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

/** Reported content, as it was at the time of each report. */
export function SnapshotList({ snapshots }: { snapshots: readonly ReportSnapshot[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return snapshots.map(({ text, photoUrls }, snapshotIndex) => (
    <View key={snapshotIndex} style={styles.snapshot}>
      {snapshotIndex > 0 && (
        <Typography variant="label" color="textSubtle">
          {t('moderation.laterVersion')}
        </Typography>
      )}
      {text !== '' && <Typography>{text}</Typography>}
      {photoUrls.length > 0 && (
        <View style={styles.photos}>
          {photoUrls.map((photoUrl, index) => (
            <Touchable
              key={photoUrl}
              label={t('media.photoPosition', { position: index + 1, total: photoUrls.length })}
              onPress={() => openPhotoViewer(photoUrls, index)}
            >
              <PhotoImage photo={photoUrl} style={styles.photo} />
            </Touchable>
          ))}
        </View>
      )}
    </View>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  snapshot: {
    gap: SPACE.x2,
    padding: SPACE.x3,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: CORNER.control,
    backgroundColor: colors.card,
  },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.x2 },
  photo: { width: 76, height: 76, borderRadius: CORNER.small },
}));
