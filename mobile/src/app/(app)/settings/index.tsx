import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { LegalSection } from '@/components/legal/LegalSection';
import { ModerationSection } from '@/components/moderation/ModerationSection';
import { OutboxSettingsRow } from '@/components/outbox/OutboxSettingsRow';
import { SafetySettingsSection } from '@/components/safety/SafetySettingsSection';
import { AppVersion } from '@/components/settings/AppVersion';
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
        <SafetySettingsSection />
        <ModerationSection />
        <DisplaySection />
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
            icon="key"
            label={t('settings.security.title')}
            onPress={() => router.push('/settings/security')}
          />
          <SignOutRow />
        </Section>
        <Section title={t('settings.help')}>
          <ListRow
            icon="help-circle"
            label={t('support.title')}
            onPress={() => router.push('/settings/help')}
          />
          <OutboxSettingsRow />
        </Section>
        <LegalSection />
        <AppVersion />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.x8 },
});
