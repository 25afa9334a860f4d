import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeleteAccountRow } from '@/components/accountData/DeleteAccountRow';
import { LegalSection } from '@/components/legal/LegalSection';
import { ModerationSection } from '@/components/moderation/ModerationSection';
import { OfflineMapsRow } from '@/components/offlineMaps/OfflineMapsRow';
import { OutboxSettingsRow } from '@/components/outbox/OutboxSettingsRow';
import { SafetySettingsSection } from '@/components/safety/SafetySettingsSection';
import { AccountSection } from '@/components/settings/AccountSection';
import { AppVersion } from '@/components/settings/AppVersion';
import { DisplaySection } from '@/components/settings/DisplaySection';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/hooks/useAccount';
import { GUTTER, SPACE } from '@/theme/metrics';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { username } = useAccount();
  return (
    <SettingsPage eyebrow={`@${username}`} title={t('settings.title')}>
      <ModerationSection />
      <AccountSection />
      <SafetySettingsSection />
      <DisplaySection />
      <Section title={t('settings.offline')}>
        <OfflineMapsRow />
        <OutboxSettingsRow />
      </Section>
      <Section title={t('settings.help')}>
        <ListRow
          icon="help-circle"
          label={t('support.title')}
          onPress={() => router.push('/settings/help')}
        />
      </Section>
      <LegalSection />
      <View style={styles.exitRows}>
        <SignOutRow />
        <DeleteAccountRow />
      </View>
      <AppVersion />
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  exitRows: { paddingHorizontal: GUTTER, paddingTop: SPACE.x6 },
});
