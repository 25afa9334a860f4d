import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { CORNER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

interface PhotoPillProps {
  text: string;
  /** The offsets from a corner of the photo. */
  style: StyleProp<ViewStyle>;
}

export function PhotoPill({ text, style }: PhotoPillProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.pill, style]}>
      <Typography variant="tab" color="onInk" numberOfLines={1}>
        {text}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    position: 'absolute',
    paddingHorizontal: 10,
    paddingVertical: SPACE.x1,
    borderRadius: CORNER.pill,
    backgroundColor: colors.photoOverlay,
    pointerEvents: 'none',
  },
}));
