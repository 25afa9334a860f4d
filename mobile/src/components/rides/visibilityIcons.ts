import type { Visibility } from '@kelok/core';

import type { IconName } from '@/components/ui/Icon';

export const VISIBILITY_ICONS: Record<Visibility, IconName> = {
  private: 'lock',
  followers: 'users',
  public: 'globe',
};
