import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Typography } from '@/components/ui/Typography';
import { SPACE } from '@/theme/metrics';

const LIMITS = [
  { name: 'contactsOnly', icon: 'message-square' },
  { name: 'signal', icon: 'wifi' },
  { name: 'detection', icon: 'activity' },
] as const;

export function SafetyLimitsSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('safety.limits.title')}>
      {LIMITS.map(({ name, icon }) => (
        <View key={name} style={styles.row}>
          <Icon name={icon} size={20} color="textSubtle" />
          <Typography style={styles.text}>{t(`safety.limits.${name}`)}</Typography>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.x4, paddingVertical: SPACE.x2 },
  text: { flex: 1 },
});
