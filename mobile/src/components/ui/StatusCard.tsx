import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { CORNER, SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { Heading } from './Heading';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './Notice';
import { Typography } from './Typography';

export interface StatusAppearance {
  /** Null stands for a spinner. */
  icon: IconName | null;
  tone: Tone;
}

interface StatusCardProps extends StatusAppearance {
  title: string;
  message: string;
}

export function StatusIcon({ icon, tone, size }: StatusAppearance & { size: number }): ReactNode {
  const { colors } = useTheme();
  const { content } = TONES[tone];
  if (!icon) return <ActivityIndicator color={colors[content]} />;
  return <Icon name={icon} size={size} color={content} />;
}

export function StatusCard({ icon, tone, title, message }: StatusCardProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = colors[TONES[tone].surface];
  return (
    <View aria-live="assertive" style={[styles.card, { backgroundColor }]}>
      <View style={styles.titleRow}>
        <StatusIcon icon={icon} tone={tone} size={28} />
        <Heading style={styles.title}>{title}</Heading>
      </View>
      <Typography>{message}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.x1, padding: SPACE.x4, borderRadius: CORNER.card },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x3 },
  title: { flex: 1 },
});
