import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { CORNER, SPACE, TARGET_SIZE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

/** Above this scale, a one-word label is wider than a tile on a 320 pt screen. */
const MAX_FONT_SCALE = 1.3;

const CONTENT_COLORS = {
  plain: 'text',
  outlined: 'text',
  filled: 'onAction',
  highlighted: 'onHighlight',
} as const;

interface GloveTileProps {
  icon: IconName;
  label: string;
  appearance: keyof typeof CONTENT_COLORS;
  /** Makes the tile a switch. */
  isOn?: boolean;
  onPress: () => void;
}

/** A button for the bike with its icon above its label, so that three fit in a row. */
export function GloveTile({ icon, label, appearance, isOn, onPress }: GloveTileProps): ReactNode {
  const styles = useStyles();
  const color = CONTENT_COLORS[appearance];
  return (
    <Touchable
      label={label}
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      onPress={() => {
        void impactAsync(ImpactFeedbackStyle.Heavy);
        onPress();
      }}
      style={[styles.tile, styles[appearance]]}
    >
      <Icon name={icon} size={22} color={color} />
      <Typography
        variant="captionStrong"
        color={color}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.x1,
    minHeight: TARGET_SIZE.glove,
    paddingVertical: 6,
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  plain: { backgroundColor: colors.control },
  outlined: { borderColor: colors.text },
  filled: { backgroundColor: colors.action },
  highlighted: { backgroundColor: colors.highlight },
}));
