import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExplanationRow } from '@/components/settings/ExplanationRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useOutboxEntries } from '@/hooks/useOutboxEntries';
import { SPACE } from '@/theme/metrics';

const CONTENTS = [
  { name: 'rides', icon: 'map' },
  { name: 'photos', icon: 'image' },
  { name: 'records', icon: 'file-text' },
] as const;

export function ArchiveContents(): ReactNode {
  const { t } = useTranslation();
  const hasUnsentEntries = useOutboxEntries().length > 0;
  return (
    <Section title={t('settings.export.contentsTitle')}>
      {CONTENTS.map(({ name, icon }) => (
        <ExplanationRow
          key={name}
          icon={icon}
          title={t(`settings.export.contents.${name}.title`)}
          description={t(`settings.export.contents.${name}.description`)}
        />
      ))}
      {hasUnsentEntries && (
        <Notice
          tone="warning"
          icon="upload-cloud"
          message={t('settings.export.unsent')}
          style={styles.notice}
        />
      )}
      <Notice
        tone="info"
        icon="lock"
        message={t('settings.export.privacy')}
        style={styles.notice}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACE.x3 },
});
