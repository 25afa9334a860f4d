import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';

export interface RiderAction {
  label: string;
  icon: IconName;
  appearance: 'filled' | 'outlined';
  onPress: () => void;
}

/** For the end of a `RiderRow`. A narrow screen shows only the icon, to leave room for the name. */
export function RiderRowButton({ icon, appearance, ...buttonProps }: RiderAction): ReactNode {
  const iconAppearance = appearance === 'filled' ? 'filled' : 'floating';
  return useIsNarrowScreen() ? (
    <IconButton {...buttonProps} icon={icon} appearance={iconAppearance} />
  ) : (
    <ActionButton {...buttonProps} appearance={appearance} size="compact" />
  );
}
