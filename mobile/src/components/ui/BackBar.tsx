import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { BackButton } from './BackButton';

/** Replaces `PageHeader` on a page whose content holds the title. */
export function BackBar({ children }: { children?: ReactNode }): ReactNode {
  return (
    <View style={styles.bar}>
      <BackButton />
      <View style={styles.spacer} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: SPACE.x2, paddingVertical: SPACE.x1 },
  spacer: { flex: 1 },
});
