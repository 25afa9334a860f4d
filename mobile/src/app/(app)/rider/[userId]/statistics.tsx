import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileSubpage } from '@/components/profile/ProfileSubpage';
import { RiderStatistics } from '@/components/profile/RiderStatistics';

export default function StatisticsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ProfileSubpage title={t('profile.statistics.title')}>
      {(profile) => <RiderStatistics profile={profile} />}
    </ProfileSubpage>
  );
}
