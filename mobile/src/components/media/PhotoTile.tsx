import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { ListRowProps } from '@/components/ui/ListRow';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Touchable } from '@/components/ui/Touchable';
import type { Photo } from '@/lib/media/photo';
import { openPhotoViewer } from '@/store/photoViewerStore';
import { CORNER, TARGET_SIZE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { PhotoImage } from './PhotoImage';
import { PhotoPill } from './PhotoPill';

const BADGE_INSET = 6;

interface PhotoTileProps {
  photo: Photo;
  photos: readonly Photo[];
  onChange: (photos: Photo[]) => void;
}

/** One photo of a `PhotosField`, with its remove button and the menu that reorders it. */
export function PhotoTile({ photo, photos, onChange }: PhotoTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const index = photos.indexOf(photo);
  const otherPhotos = photos.filter((other) => other !== photo);
  const label = t('media.photoPosition', { position: index + 1, total: photos.length });

  function movePhoto(targetIndex: number): void {
    onChange([...otherPhotos.slice(0, targetIndex), photo, ...otherPhotos.slice(targetIndex)]);
  }

  const menuItems: (ListRowProps | false)[] = [
    {
      label: t('media.viewPhoto'),
      icon: 'maximize-2',
      onPress: () => openPhotoViewer(photos, index),
    },
    index > 0 && { label: t('media.makeCover'), icon: 'star', onPress: () => movePhoto(0) },
    index > 1 && {
      label: t('media.moveEarlier'),
      icon: 'arrow-left',
      onPress: () => movePhoto(index - 1),
    },
    index < photos.length - 1 && {
      label: t('media.moveLater'),
      icon: 'arrow-right',
      onPress: () => movePhoto(index + 1),
    },
    {
      label: t('media.removePhoto'),
      icon: 'trash-2',
      isDestructive: true,
      onPress: () => onChange(otherPhotos),
    },
  ];

  return (
    <>
      <Touchable label={label} onPress={() => setIsMenuOpen(true)} style={StyleSheet.absoluteFill}>
        <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />
      </Touchable>
      {photos.length > 1 && (
        <PhotoPill text={index === 0 ? t('media.cover') : String(index + 1)} style={styles.order} />
      )}
      <Touchable
        label={t('media.removePhotoAt', { position: index + 1 })}
        onPress={() => onChange(otherPhotos)}
        style={styles.removeTarget}
      >
        <View style={styles.removeBadge}>
          <Icon name="x" size={15} color="onInk" />
        </View>
      </Touchable>
      {isMenuOpen && (
        <MenuSheet
          title={label}
          items={menuItems.filter((item) => item !== false)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  order: { left: BADGE_INSET, bottom: BADGE_INSET },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TARGET_SIZE.finger,
    height: TARGET_SIZE.finger,
    alignItems: 'flex-end',
    padding: BADGE_INSET,
  },
  removeBadge: { padding: 5, borderRadius: CORNER.pill, backgroundColor: colors.photoOverlay },
}));
