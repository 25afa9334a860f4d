import type { RiderSummary } from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/reports/ReportSheet';
import { useBlockAction } from '@/components/riders/useBlockAction';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { navigateBack } from '@/lib/navigateBack';

export function ProfileMenuButton({ rider }: { rider: RiderSummary }): ReactNode {
  const { t } = useTranslation();
  const blockAction = useBlockAction(rider, navigateBack);
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('common.moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={rider.username}
          onClose={closeSheet}
          items={[
            {
              icon: 'flag',
              label: t('reports.titles.user'),
              onPress: () => setOpenSheet('report'),
            },
            blockAction,
          ]}
        />
      )}
      {openSheet === 'report' && (
        <ReportSheet targetType="user" targetId={rider.id} onClose={closeSheet} />
      )}
    </>
  );
}
