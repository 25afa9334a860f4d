import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LEGAL_DOCUMENTS } from '@/components/legal/legalDocuments';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { Typography } from '@/components/ui/Typography';
import { useServices } from '@/hooks/useAppRuntime';
import { GUTTER, SPACE } from '@/theme/metrics';

export default function LegalDocumentScreen(): ReactNode {
  const { t } = useTranslation();
  const { operator } = useServices();
  const params = useLocalSearchParams<{ document: string }>();
  const document = LEGAL_DOCUMENTS.find((name) => name === params.document);
  if (!document) return <Redirect href="/" />;

  const sections = Object.values(
    t(`legal.${document}.sections`, { returnObjects: true, ...operator }),
  );
  return (
    <Page>
      <PageHeader eyebrow={t('legal.eyebrow')} title={t(`legal.${document}.title`)} />
      <ScrollView contentContainerStyle={styles.content}>
        {sections.map(({ heading, body }) => (
          <View key={heading} style={styles.section}>
            <Typography variant="subheading" role="heading">
              {heading}
            </Typography>
            <Typography selectable>{body}</Typography>
          </View>
        ))}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { padding: GUTTER, gap: SPACE.x6 },
  section: { gap: SPACE.x1 },
});
