import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionCard } from '@/components/ui/ActionCard';
import { GUTTER, SPACE } from '@/theme/metrics';

export function ContactSupportCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionCard
      eyebrow={t('support.stillStuck')}
      title={t('support.contact')}
      icon="mail"
      onPress={() => router.push('/settings/contact-support')}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: GUTTER, marginTop: SPACE.x6 },
});
