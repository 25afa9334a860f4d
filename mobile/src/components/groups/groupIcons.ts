import type { GroupFields } from '@kelok/core';

import type { IconName } from '@/components/ui/Icon';

export const GROUP_VISIBILITY_ICONS: Record<GroupFields['visibility'], IconName> = {
  public: 'globe',
  private: 'lock',
};
