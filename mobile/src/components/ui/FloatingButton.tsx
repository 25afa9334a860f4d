import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CORNER, FLOATING_SHADOW, GUTTER, SPACE } from '@/theme/metrics';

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
  return <ActionButton {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: GUTTER,
    bottom: SPACE.x4,
    paddingHorizontal: GUTTER,
    borderRadius: CORNER.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
