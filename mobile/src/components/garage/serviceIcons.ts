import type { ServiceKind } from '@kelok/core';

import type { IconName } from '@/components/ui/Icon';

export const SERVICE_ICONS: Record<ServiceKind, IconName> = {
  oil: 'droplet',
  chain: 'link',
  tyres: 'disc',
  road_tax: 'file-text',
  other: 'tool',
};
