import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RegionList } from '@/components/offlineMaps/RegionList';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';

export default function OfflineMapsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <PageHeader eyebrow={t('settings.title')} title={t('maps.title')} />
      <OfflineNotice />
      <RegionList />
    </Page>
  );
}
