import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { SPACE } from '@/theme/metrics';

interface SettingsPageProps {
  /** The title of Settings unless given. */
  eyebrow?: string;
  title: string;
  children: ReactNode;
}

/** The frame of a settings screen that holds sections. */
export function SettingsPage({ eyebrow, title, children }: SettingsPageProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <PageHeader eyebrow={eyebrow ?? t('settings.title')} title={title} />
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACE.x8 },
});
