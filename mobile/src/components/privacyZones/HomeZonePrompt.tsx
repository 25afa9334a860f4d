import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { usePrivacyZones } from '@/hooks/queries/usePrivacyZones';

/** For a rider with no named zone, whose home Kelok may not know. It precedes live sharing. */
export function HomeZonePrompt(): ReactNode {
  const { t } = useTranslation();
  const { zones, query } = usePrivacyZones();
  if (query.isLoading || zones.some(({ name }) => name !== null)) return null;

  return (
    <ListRow
      icon="home"
      label={t('rides.zones.addHome')}
      description={t('rides.zones.addHomeHint')}
      onPress={() => router.push('/settings/privacy-zones/new')}
    />
  );
}
