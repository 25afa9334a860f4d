import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { getDisplayAspectRatio, getPhotoId, type Photo } from '@/lib/media/photo';
import { openPhotoViewer } from '@/store/photoViewerStore';
import { SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { PhotoImage } from './PhotoImage';
import { PhotoPill } from './PhotoPill';
import { PhotoUploadProgress } from './PhotoUploadProgress';

interface PhotoCarouselProps {
  photos: readonly Photo[];
  /** By default, the shape of the first photo. */
  aspectRatio?: number;
  onLongPress?: () => void;
}

function CarouselPages({
  photos,
  width,
  aspectRatio,
  onLongPress,
}: PhotoCarouselProps & { width: number }): ReactNode {
  const { t } = useTranslation();
  const [pageIndex, setPageIndex] = useState(0);
  const total = photos.length;
  return (
    <>
      <ScrollView
        horizontal
        pagingEnabled
        scrollEnabled={total > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {photos.map((photo, index) => (
          <Touchable
            key={getPhotoId(photo)}
            label={t('media.photoPosition', { position: index + 1, total })}
            onPress={() => openPhotoViewer(photos, index)}
            onLongPress={onLongPress}
            style={{ width, aspectRatio }}
          >
            {/* Later photos cost the rider data only when they are one swipe away. */}
            {index <= pageIndex + 1 && <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />}
          </Touchable>
        ))}
      </ScrollView>
      {total > 1 && (
        <PhotoPill
          text={`${pageIndex + 1} / ${total}`}
          style={{ right: SPACE.x3, top: SPACE.x3 }}
        />
      )}
    </>
  );
}

/** One or more photos that open the viewer, with upload progress for those still on the phone. */
export function PhotoCarousel(pageProps: PhotoCarouselProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [firstPhoto] = pageProps.photos;
  if (!firstPhoto) return null;
  const aspectRatio = pageProps.aspectRatio ?? getDisplayAspectRatio(firstPhoto);
  return (
    <View
      style={[styles.carousel, { aspectRatio }]}
      // A covered screen can report no width, which must not reset the page.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {/* The key returns a recycled or edited row to its first photo. */}
      {width > 0 && (
        <CarouselPages
          key={pageProps.photos.map(getPhotoId).join()}
          {...pageProps}
          width={width}
          aspectRatio={aspectRatio}
        />
      )}
      <PhotoUploadProgress photos={pageProps.photos} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  carousel: { overflow: 'hidden', backgroundColor: colors.control },
}));
