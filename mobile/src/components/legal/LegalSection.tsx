import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

import { LEGAL_DOCUMENTS } from './legalDocuments';

export function LegalSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('legal.eyebrow')}>
      {LEGAL_DOCUMENTS.map((document) => (
        <ListRow
          key={document}
          icon="file-text"
          label={t(`legal.${document}.title`)}
          onPress={() => router.push(`/legal/${document}`)}
        />
      ))}
      <ListRow
        icon="code"
        label={t('settings.licenses.title')}
        onPress={() => router.push('/settings/licenses')}
      />
    </Section>
  );
}
