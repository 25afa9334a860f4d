import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER, TARGET_SIZE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

interface PhotoOverlayButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

/** An icon button for the screens that are dark in both schemes. */
export function PhotoOverlayButton({
  icon,
  label,
  onPress,
  isDisabled,
}: PhotoOverlayButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={() => onPress()} disabled={isDisabled} style={styles.button}>
      <Icon name={icon} color="onInk" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: TARGET_SIZE.finger,
    height: TARGET_SIZE.finger,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
    backgroundColor: colors.ink,
  },
}));
