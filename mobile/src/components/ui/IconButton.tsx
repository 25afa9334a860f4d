import type { ReactNode } from 'react';

import { CORNER, FLOATING_SHADOW, TARGET_SIZE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `floating` is for use over a map or a photo. */
  appearance?: 'plain' | 'floating' | 'filled';
  size?: keyof typeof TARGET_SIZE;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  appearance = 'plain',
  size = 'finger',
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const diameter = TARGET_SIZE[size];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[
        styles.button,
        appearance !== 'plain' && styles[appearance],
        { width: diameter, height: diameter },
      ]}
    >
      <Icon
        name={icon}
        size={size === 'glove' ? 28 : 22}
        color={appearance === 'filled' ? 'onAction' : 'text'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.pill },
  floating: {
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  filled: { backgroundColor: colors.action },
}));
