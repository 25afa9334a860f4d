import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactNode } from 'react';

import type { ColorRole } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

export type IconName = ComponentProps<typeof Feather>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
