import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { SPACE } from '@/theme/metrics';

/** The frame of a screen below Settings that holds sections. */
export function SettingsPage({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <PageHeader eyebrow={t('settings.title')} title={title} />
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.x8 },
});
