import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

export function OfflineMapsRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="map"
      label={t('maps.title')}
      description={t('maps.rowDescription')}
      onPress={() => router.push('/settings/offline-maps')}
    />
  );
}
