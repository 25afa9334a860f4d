import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER, SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './Notice';
import { Typography } from './Typography';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'info', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { surface, content } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[surface] }]}>
      {icon && <Icon name={icon} size={13} color={content} />}
      <Typography variant="captionStrong" color={content} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x1,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACE.x1,
    borderRadius: CORNER.pill,
  },
  label: { flexShrink: 1 },
});
