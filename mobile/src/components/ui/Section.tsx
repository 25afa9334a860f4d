import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACE } from '@/theme/metrics';

import { Typography } from './Typography';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <Typography variant="eyebrow" color="accent" role="heading" style={styles.title}>
        {title}
      </Typography>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: GUTTER, paddingTop: SPACE.x6 },
  title: { marginBottom: SPACE.x2 },
});
