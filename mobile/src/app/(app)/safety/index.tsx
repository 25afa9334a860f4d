import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmergencyContactsSection } from '@/components/safety/EmergencyContactsSection';
import { LockScreenNotice } from '@/components/safety/LockScreenNotice';
import { SafetyLimitsSection } from '@/components/safety/SafetyLimitsSection';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { Section } from '@/components/ui/Section';
import { SPACE } from '@/theme/metrics';

export default function SafetyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <PageHeader eyebrow={t('safety.eyebrow')} title={t('safety.title')} />
      <OfflineNotice />
      <ScrollView contentContainerStyle={styles.content}>
        <EmergencyContactsSection />
        <Section title={t('safety.alerts')}>
          <LockScreenNotice message={t('safety.notificationsOff')} />
          <ListRow
            icon="volume-2"
            label={t('safety.rehearsal.start')}
            description={t('safety.rehearsal.hint')}
            onPress={() => router.push('/safety/rehearsal')}
          />
          <ListRow
            icon="clock"
            label={t('safety.history.title')}
            onPress={() => router.push('/safety/history')}
          />
        </Section>
        <SafetyLimitsSection />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.x8 },
});
