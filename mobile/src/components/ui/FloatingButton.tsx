import type { ReactNode } from 'react';

import { CORNER, FLOATING_SHADOW, GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { ActionButton } from './ActionButton';
import type { IconName } from './Icon';

/** The bottom padding with which a `PagedList` scrolls clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SPACE.x12;

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A tab's main action, over the bottom right corner of its list. */
export function FloatingButton(props: FloatingButtonProps): ReactNode {
  const styles = useStyles();
  return <ActionButton {...props} style={styles.button} />;
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: GUTTER,
    bottom: SPACE.x4,
    paddingHorizontal: GUTTER,
    // Sets the button apart from a card or button of the same colour that scrolls beneath it.
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: CORNER.pill,
    boxShadow: FLOATING_SHADOW,
  },
}));
