import type { RideSignal } from '@kelok/core';

import type { IconName } from '@/components/ui/Icon';

export const SIGNAL_ICONS: Record<RideSignal, IconName> = {
  fuel: 'droplet',
  break: 'coffee',
  breakdown: 'tool',
};
