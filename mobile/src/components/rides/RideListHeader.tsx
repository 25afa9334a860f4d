import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StartRideCard } from '@/components/recorder/StartRideCard';
import { GUTTER, SPACE } from '@/theme/metrics';

import { GpxImportButton } from './GpxImportButton';
import { MonthTotals } from './MonthTotals';

export function RideListHeader({ viewSwitch }: { viewSwitch: ReactNode }): ReactNode {
  return (
    <>
      <MonthTotals />
      <View style={styles.card}>
        <StartRideCard />
      </View>
      {viewSwitch}
      <View style={styles.import}>
        <GpxImportButton />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: GUTTER, paddingBottom: SPACE.x1 },
  import: {
    alignItems: 'flex-start',
    marginTop: -SPACE.x2,
    paddingHorizontal: GUTTER - SPACE.x2,
  },
});
