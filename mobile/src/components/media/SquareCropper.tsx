import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Circle, Path, Svg } from 'react-native-svg';

import { ActionButton } from '@/components/ui/ActionButton';
import { Typography } from '@/components/ui/Typography';
import type { CropRectangle, ImageFile } from '@/device/PhotoService';
import { usePanZoom } from '@/hooks/usePanZoom';
import { calculateSquareCrop, scaleSize } from '@/lib/media/cropGeometry';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

import { PhotoOverlayButton } from './PhotoOverlayButton';
import { PhotoPage } from './PhotoPage';

const ZOOM_STEP = 1.25;

/** Dims the corners, which are kept but which a round avatar does not show. */
function CircleMask({ side }: { side: number }): ReactNode {
  const { colors } = useTheme();
  const radius = side / 2;
  const circlePath = `M0 ${radius}a${radius} ${radius} 0 1 0 ${side} 0a${radius} ${radius} 0 1 0 ${-side} 0Z`;
  return (
    <Svg width={side} height={side}>
      <Path d={`M0 0H${side}V${side}H0Z${circlePath}`} fill={colors.scrim} fillRule="evenodd" />
      <Circle
        cx={radius}
        cy={radius}
        r={radius - 1}
        fill="none"
        stroke={colors.onInk}
        strokeWidth={2}
      />
    </Svg>
  );
}

interface SquareCropperProps {
  image: ImageFile;
  onConfirm: (crop: CropRectangle) => void;
}

export function SquareCropper({ image, onConfirm }: SquareCropperProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const screen = useSafeAreaFrame();
  const side = Math.min(screen.width - 2 * GUTTER, screen.height / 2);
  const frame = { width: side, height: side };
  const content = scaleSize(image, side / Math.min(image.width, image.height));
  const { gesture, animatedStyle, getTransform, multiplyScale } = usePanZoom(content, frame);

  const footer = (
    <>
      <View style={styles.zoomControls}>
        <PhotoOverlayButton
          icon="zoom-out"
          label={t('media.crop.zoomOut')}
          onPress={() => multiplyScale(1 / ZOOM_STEP)}
        />
        <Typography variant="caption" color="onInkSubtle" align="center" style={styles.hint}>
          {t('media.crop.hint')}
        </Typography>
        <PhotoOverlayButton
          icon="zoom-in"
          label={t('media.crop.zoomIn')}
          onPress={() => multiplyScale(ZOOM_STEP)}
        />
      </View>
      <ActionButton
        label={t('media.crop.confirm')}
        appearance="highlighted"
        onPress={() => onConfirm(calculateSquareCrop(image, side, getTransform()))}
      />
    </>
  );
  return (
    <PhotoPage title={t('media.crop.title')} footer={footer}>
      <View style={styles.body}>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={t('media.crop.area')}
            collapsable={false}
            style={[styles.frame, frame]}
          >
            <Animated.View style={[styles.layer, animatedStyle]}>
              <Image alt="" source={image.uri} allowDownscaling={false} style={content} />
            </Animated.View>
            <View style={styles.layer}>
              <CircleMask side={side} />
            </View>
          </View>
        </GestureDetector>
      </View>
    </PhotoPage>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: SPACE.x12 },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CORNER.small,
    backgroundColor: colors.ink,
  },
  layer: { position: 'absolute', pointerEvents: 'none' },
  zoomControls: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x3 },
  hint: { flex: 1 },
}));
