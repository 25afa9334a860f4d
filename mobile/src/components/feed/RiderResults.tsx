import type { ListedRider } from '@kelok/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FollowButton } from '@/components/riders/FollowButton';
import { RiderRow } from '@/components/riders/RiderRow';
import { Section } from '@/components/ui/Section';
import { GUTTER } from '@/theme/metrics';

interface RiderResultsProps {
  title: string;
  riders: readonly ListedRider[];
}

/** A short list of riders to follow. Renders nothing without any. */
export function RiderResults({ title, riders }: RiderResultsProps): ReactNode {
  if (riders.length === 0) return null;
  return (
    <Section title={title}>
      <View style={styles.rows}>
        {riders.map((rider) => (
          <RiderRow key={rider.id} rider={rider}>
            <FollowButton rider={rider} />
          </RiderRow>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -GUTTER },
});
