import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACE } from '@/theme/metrics';

import type { ChoiceProps } from './RadioGroup';
import { SegmentedControl } from './SegmentedControl';

/** Chooses what a page shows. It includes the page's gutters. */
export function ViewSwitch<Option extends string>(props: ChoiceProps<Option>): ReactNode {
  return (
    <View style={styles.container}>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER, paddingVertical: SPACE.x3 },
});
