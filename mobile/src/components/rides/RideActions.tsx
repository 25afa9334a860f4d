import type { Ride } from '@kelok/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportMenuButton } from '@/components/reports/ReportMenuButton';
import { IconButton } from '@/components/ui/IconButton';
import { MenuButton } from '@/components/ui/MenuButton';
import { useAccount } from '@/hooks/useAccount';

import { useOwnRideMenuItems } from './useOwnRideMenuItems';

export function RideActions({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const isOwn = ride.userId === useAccount().id;
  const ownItems = useOwnRideMenuItems(ride);
  if (!isOwn)
    return <ReportMenuButton title={ride.title} rider={ride.rider} appearance="floating" />;

  return (
    <>
      <IconButton
        icon="share"
        label={t('rides.share.title')}
        appearance="floating"
        onPress={() => router.push(`/ride/${ride.id}/share`)}
      />
      <MenuButton title={ride.title} items={ownItems} appearance="floating" />
    </>
  );
}
