import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/hooks/useAccount';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const { email } = useAccount();
  return (
    <Section title={t('settings.account')}>
      <ListRow
        icon="user"
        label={t('profile.edit')}
        description={email}
        onPress={() => router.push('/settings/profile')}
      />
      <ListRow
        icon="bell"
        label={t('notifications.title')}
        onPress={() => router.push('/settings/notifications')}
      />
      <ListRow
        icon="lock"
        label={t('profile.privacy.title')}
        onPress={() => router.push('/settings/privacy')}
      />
      <ListRow
        icon="slash"
        label={t('riders.blocked.title')}
        onPress={() => router.push('/settings/blocked')}
      />
      <ListRow
        icon="key"
        label={t('settings.security.title')}
        onPress={() => router.push('/settings/security')}
      />
      <ListRow
        icon="download"
        label={t('settings.export.title')}
        onPress={() => router.push('/settings/export')}
      />
    </Section>
  );
}
