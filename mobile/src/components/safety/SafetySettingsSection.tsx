import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useEmergencyContacts } from '@/hooks/queries/useEmergencyContacts';

export function SafetySettingsSection(): ReactNode {
  const { t } = useTranslation();
  const names = useEmergencyContacts()
    ?.map(({ name }) => name)
    .join(', ');
  return (
    <Section title={t('safety.title')}>
      <ListRow
        icon="shield"
        label={t('safety.contacts.title')}
        description={names}
        onPress={() => router.push('/safety')}
      />
      <ListRow
        icon="clock"
        label={t('safety.history.title')}
        onPress={() => router.push('/safety/history')}
      />
    </Section>
  );
}
