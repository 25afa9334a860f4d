import type { AchievementCode } from '@kelok/core';

import type { IconName } from '@/components/ui/Icon';

export const ACHIEVEMENT_ICONS: Record<AchievementCode, IconName> = {
  first_ride: 'flag',
  long_ride: 'map',
  distance_100: 'navigation',
  distance_1000: 'compass',
  distance_5000: 'globe',
  climber: 'trending-up',
  kinabalu: 'triangle',
  everest: 'cloud',
  early_start: 'sunrise',
  weeks_4: 'calendar',
  rides_50: 'repeat',
  first_group_ride: 'users',
  group_rides_5: 'radio',
  group_rides_25: 'star',
};
