import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PrivacyZoneList } from '@/components/privacyZones/PrivacyZoneList';
import { ActionButton } from '@/components/ui/ActionButton';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { GUTTER, SPACE } from '@/theme/metrics';

export default function PrivacyZonesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <PageHeader eyebrow={t('profile.privacy.title')} title={t('rides.zones.title')} />
      <OfflineNotice />
      <PrivacyZoneList />
      <ActionButton
        label={t('rides.zones.add')}
        icon="plus"
        onPress={() => router.push('/settings/privacy-zones/new')}
        style={styles.addButton}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  addButton: { marginHorizontal: GUTTER, marginVertical: SPACE.x3 },
});
