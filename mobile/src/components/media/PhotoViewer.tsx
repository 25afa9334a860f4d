import { parsePhotoUrl, type ScreenSize } from '@kelok/core';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { usePanZoom } from '@/hooks/usePanZoom';
import { scaleSize } from '@/lib/media/cropGeometry';
import { getPhotoId, isLocalPhoto, type Photo } from '@/lib/media/photo';
import type { PhotoViewerRequest } from '@/store/photoViewerStore';

import { PhotoImage } from './PhotoImage';
import { PhotoOverlayButton } from './PhotoOverlayButton';
import { PhotoPage } from './PhotoPage';

interface ZoomablePhotoProps {
  photo: Photo;
  label: string;
  viewport: ScreenSize;
  isCurrent: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

function ZoomablePhoto({
  photo,
  label,
  viewport,
  isCurrent,
  onZoomChange,
}: ZoomablePhotoProps): ReactNode {
  const image = isLocalPhoto(photo) ? photo : parsePhotoUrl(photo);
  const content = scaleSize(
    image,
    Math.min(viewport.width / image.width, viewport.height / image.height),
  );
  const { gesture, animatedStyle } = usePanZoom(content, viewport, onZoomChange);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} aria-hidden={!isCurrent} style={[styles.page, viewport]}>
        <Animated.View style={animatedStyle}>
          <PhotoImage
            photo={photo}
            size={isCurrent ? 'full' : 'list'}
            label={label}
            style={content}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

export function PhotoViewer({ photos, initialIndex }: PhotoViewerRequest): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useSafeAreaFrame();
  const listRef = useRef<FlatList<Photo>>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [zoomedPages, setZoomedPages] = useState<Record<number, boolean>>({});
  const animated = !useReducedMotion();
  const total = photos.length;

  const pageButtons = (
    <View style={styles.pageButtons}>
      <PhotoOverlayButton
        icon="chevron-left"
        label={t('media.previousPhoto')}
        isDisabled={pageIndex <= 0}
        onPress={() => listRef.current?.scrollToIndex({ index: pageIndex - 1, animated })}
      />
      <PhotoOverlayButton
        icon="chevron-right"
        label={t('media.nextPhoto')}
        isDisabled={pageIndex >= total - 1}
        onPress={() => listRef.current?.scrollToIndex({ index: pageIndex + 1, animated })}
      />
    </View>
  );
  return (
    <PhotoPage
      title={total > 1 ? `${pageIndex + 1} / ${total}` : ''}
      footer={total > 1 && pageButtons}
    >
      <FlatList
        ref={listRef}
        data={photos}
        keyExtractor={getPhotoId}
        horizontal
        pagingEnabled
        scrollEnabled={!zoomedPages[pageIndex]}
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={initialIndex}
        getItemLayout={(_photos, index) => ({ index, length: width, offset: index * width })}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item, index }) => (
          <ZoomablePhoto
            photo={item}
            label={t('media.photoPosition', { position: index + 1, total })}
            viewport={{ width, height }}
            isCurrent={index === pageIndex}
            onZoomChange={(isZoomed) =>
              setZoomedPages((pages) => ({ ...pages, [index]: isZoomed }))
            }
          />
        )}
      />
    </PhotoPage>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  pageButtons: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
});
