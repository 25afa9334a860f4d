import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { PhotoImage } from '@/components/media/PhotoImage';
import { PhotoSourceSheet } from '@/components/media/PhotoSourceSheet';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { PhotoSource } from '@/device/PhotoService';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import type { Photo } from '@/lib/media/photo';
import { CORNER, SPACE } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

const PHOTO_SIZE = 96;

interface AvatarFieldProps {
  photo: Photo | null;
  onChange: (photo: Photo | null) => void;
}

export function AvatarField({ photo, onChange }: AvatarFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { isBusy, pickSquarePhoto } = usePhotoPicker();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(photo ? 'profile.form.changePhoto' : 'profile.form.addPhoto');

  async function replacePhoto(source: PhotoSource): Promise<void> {
    const pickedPhoto = await pickSquarePhoto(source);
    if (pickedPhoto) onChange(pickedPhoto);
  }

  return (
    <>
      <Touchable
        label={label}
        disabled={isBusy}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <View style={[styles.circle, styles.frame]}>
          {photo ? (
            <PhotoImage photo={photo} style={styles.circle} />
          ) : (
            <Icon name="camera" size={30} color="highlight" />
          )}
          {isBusy && <ActivityIndicator color={colors.onInk} style={styles.indicator} />}
        </View>
        <Typography variant="bodyStrong" color="accent">
          {label}
        </Typography>
      </Touchable>
      {isOpen && (
        <PhotoSourceSheet
          title={label}
          onSelect={(source) => void replacePhoto(source)}
          onRemove={photo ? () => onChange(null) : undefined}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignSelf: 'center', alignItems: 'center', gap: SPACE.x2 },
  circle: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: CORNER.pill },
  frame: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.ink },
  indicator: { position: 'absolute' },
}));
