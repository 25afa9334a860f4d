import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '@/components/ui/FieldFrame';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { THEME_PREFERENCES, useSettingsStore } from '@/store/settingsStore';
import { SPACE } from '@/theme/metrics';

import { LanguageField } from './LanguageField';

export function DisplaySection(): ReactNode {
  const { t } = useTranslation();
  const themePreference = useSettingsStore((settings) => settings.themePreference);
  return (
    <Section title={t('settings.display')}>
      <View style={styles.fields}>
        <LanguageField />
        <FieldFrame label={t('settings.theme')}>
          <SegmentedControl
            label={t('settings.theme')}
            options={THEME_PREFERENCES}
            getOptionLabel={(option) => t(`settings.themes.${option}`)}
            value={themePreference}
            onChange={(option) => useSettingsStore.setState({ themePreference: option })}
          />
        </FieldFrame>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.x4, paddingTop: SPACE.x2 },
});
