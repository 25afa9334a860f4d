import type { Ride } from '@kelok/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/reports/ReportSheet';
import { useBlockAction } from '@/components/riders/useBlockAction';
import { IconButton } from '@/components/ui/IconButton';
import type { ListRowProps } from '@/components/ui/ListRow';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useAccount } from '@/hooks/useAccount';
import { navigateBack } from '@/lib/navigateBack';

import { useOwnRideMenuItems } from './useOwnRideMenuItems';

export function RideActions({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const isOwn = ride.userId === useAccount().id;
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const ownItems = useOwnRideMenuItems(ride);
  const blockItem = useBlockAction(ride.rider, navigateBack);
  const reportItem: ListRowProps = {
    icon: 'flag',
    label: t('reports.titles.user'),
    onPress: () => setOpenSheet('report'),
  };
  return (
    <>
      {isOwn && (
        <IconButton
          icon="share"
          label={t('rides.share.title')}
          appearance="floating"
          onPress={() => router.push(`/ride/${ride.id}/share`)}
        />
      )}
      <IconButton
        icon="more-horizontal"
        label={t('common.moreActions')}
        appearance="floating"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={ride.title}
          items={isOwn ? ownItems : [reportItem, blockItem]}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'report' && (
        <ReportSheet targetType="user" targetId={ride.userId} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
