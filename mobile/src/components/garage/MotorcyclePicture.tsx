import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { PhotoImage } from '@/components/media/PhotoImage';
import type { Photo } from '@/lib/media/photo';
import { useTheme } from '@/theme/useTheme';

interface MotorcyclePictureProps {
  photo: Photo | null;
  style: StyleProp<ViewStyle>;
}

/** Without a photo it is a line drawing, amber on ink like a route. */
export function MotorcyclePicture({ photo, style }: MotorcyclePictureProps): ReactNode {
  const { colors } = useTheme();
  if (photo) return <PhotoImage photo={photo} style={style} />;
  return (
    <View aria-hidden style={[{ backgroundColor: colors.ink }, style]}>
      <Svg width="100%" height="100%" viewBox="-14 -8 128 80" style={StyleSheet.absoluteFill}>
        <G
          fill="none"
          stroke={colors.highlight}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Circle cx={20} cy={43} r={12} />
          <Circle cx={80} cy={43} r={12} />
          <Path d="M80 43 66 11h-8M74 16h3v5M12 21l22 5h10c3-8 13-9 25-7l-6 12-5 13H43l-9-18M20 43l21-4M44 26l19 5" />
        </G>
      </Svg>
    </View>
  );
}
