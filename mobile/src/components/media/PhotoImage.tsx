import { getSizedPhotoUrl, parsePhotoUrl, type PhotoSize } from '@kelok/core';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOnline } from '@/hooks/useAppRuntime';
import { useFileUri } from '@/hooks/useFileUri';
import { isLocalPhoto, type LocalPhoto, type Photo } from '@/lib/media/photo';
import { createThemedStyles } from '@/theme/useTheme';

const FADE_DURATION_MS = 150;

function LocalImage({ photo }: { photo: LocalPhoto }): ReactNode {
  const uri = useFileUri(photo.path);
  return <Image alt="" source={uri} recyclingKey={photo.id} style={StyleSheet.absoluteFill} />;
}

function RemoteImage({ photoUrl, size }: { photoUrl: string; size: PhotoSize }): ReactNode {
  const isOnline = useIsOnline();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const { id, blurhash } = parsePhotoUrl(photoUrl);
  return (
    <Image
      // expo-image never retries, so a failed image is mounted again when the signal changes.
      key={failedUrl === photoUrl ? String(isOnline) : undefined}
      alt=""
      // The signature changes every few hours, and the photo does not.
      source={{ uri: getSizedPhotoUrl(photoUrl, size), cacheKey: `${id}-${size}` }}
      cachePolicy="memory-disk"
      recyclingKey={id}
      placeholder={size === 'list' ? { blurhash } : null}
      placeholderContentFit="cover"
      transition={FADE_DURATION_MS}
      onError={() => setFailedUrl(photoUrl)}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface PhotoImageProps {
  photo: Photo;
  /** `full` loads over the list size, which is usually cached already. */
  size?: PhotoSize;
  /** Without it the photo is decorative, as inside a labelled row. */
  label?: string;
  /** Gives the size and the corners; the photo is cropped to fill them. */
  style: StyleProp<ViewStyle>;
}

export function PhotoImage({ photo, size = 'list', label, style }: PhotoImageProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible={!!label}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
      style={[styles.frame, style]}
    >
      {isLocalPhoto(photo) ? (
        <LocalImage photo={photo} />
      ) : (
        <>
          <RemoteImage photoUrl={photo} size="list" />
          {size === 'full' && <RemoteImage photoUrl={photo} size="full" />}
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.control, pointerEvents: 'none' },
}));
