import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { LegalSection } from '@/components/legal/LegalSection';
import { DisplaySection } from '@/components/settings/DisplaySection';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { ListRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/hooks/useAccount';
import { SPACE } from '@/theme/metrics';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { username, email } = useAccount();
  return (
    <Page>
      <PageHeader eyebrow={`@${username}`} title={t('settings.title')} />
      <ScrollView contentContainerStyle={styles.content}>
        <DisplaySection />
        <Section title={t('settings.account')}>
          <ListRow
            icon="user"
            label={t('profile.edit')}
            description={email}
            onPress={() => router.push('/settings/profile')}
          />
          <SignOutRow />
        </Section>
        <LegalSection />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.x8 },
});
