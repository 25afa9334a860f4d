import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ConsentForm } from '@/components/auth/ConsentForm';
import { WelcomeHero } from '@/components/auth/WelcomeHero';
import { LanguageField } from '@/components/settings/LanguageField';
import { Page } from '@/components/ui/Page';
import { GUTTER, SPACE } from '@/theme/metrics';

export default function WelcomeScreen(): ReactNode {
  return (
    <Page>
      <ScrollView contentContainerStyle={styles.content}>
        <WelcomeHero />
        <LanguageField />
        <ConsentForm />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: GUTTER, gap: SPACE.x4 },
});
