import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { CORNER, SPACE, TARGET_SIZE } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const CONTENT_COLORS = {
  filled: 'onAction',
  outlined: 'text',
  highlighted: 'onHighlight',
  destructive: 'onStatusError',
  link: 'accent',
  destructiveLink: 'statusError',
} satisfies Record<string, ColorRole>;

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  appearance?: keyof typeof CONTENT_COLORS;
  size?: 'compact' | 'regular' | 'glove';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  appearance = 'filled',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ActionButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[appearance];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[size], icon && styles.withIcon, styles[appearance], style]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} color={color} size={size === 'glove' ? 22 : 18} />}
      <Typography
        variant={size === 'glove' ? 'largeStrong' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.x2,
    paddingHorizontal: SPACE.x4,
    paddingVertical: SPACE.x2,
    borderRadius: CORNER.control,
  },
  label: { flexShrink: 1 },
  compact: { minWidth: TARGET_SIZE.finger, minHeight: TARGET_SIZE.finger },
  regular: { minHeight: 52 },
  glove: { minHeight: TARGET_SIZE.glove, borderRadius: CORNER.card, paddingHorizontal: SPACE.x2 },
  // A wrapped label fills the row, which moves the icon out to the padding.
  withIcon: { paddingHorizontal: SPACE.x4 },
  filled: { backgroundColor: colors.action },
  outlined: { borderWidth: 1, borderColor: colors.text },
  highlighted: { backgroundColor: colors.highlight },
  destructive: { backgroundColor: colors.statusError },
  link: { paddingHorizontal: SPACE.x2 },
  destructiveLink: { paddingHorizontal: SPACE.x2 },
}));
