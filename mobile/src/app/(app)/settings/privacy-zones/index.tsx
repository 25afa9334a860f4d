import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PrivacyZoneList } from '@/components/privacyZones/PrivacyZoneList';
import { ActionButton } from '@/components/ui/ActionButton';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { PageFooter } from '@/components/ui/PageFooter';
import { PageHeader } from '@/components/ui/PageHeader';

export default function PrivacyZonesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <PageHeader eyebrow={t('profile.privacy.title')} title={t('rides.zones.title')} />
      <OfflineNotice />
      <PrivacyZoneList />
      <PageFooter>
        <ActionButton
          label={t('rides.zones.add')}
          icon="plus"
          onPress={() => router.push('/settings/privacy-zones/new')}
        />
      </PageFooter>
    </Page>
  );
}
