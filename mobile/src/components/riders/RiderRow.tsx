import type { RiderSummary } from '@kelok/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { openRiderProfile } from '@/lib/riders/openRiderProfile';
import { GUTTER, SPACE } from '@/theme/metrics';

import { RiderAvatar } from './RiderAvatar';

export const RIDER_ROW_AVATAR_SIZE = 44;

interface RiderRowProps {
  rider: RiderSummary & { locationText?: string };
  /** Replaces the rider's location, and unlike it is never shortened. */
  description?: string;
  /** Opens the rider's profile unless given. */
  onPress?: () => void;
  /** Controls at the end of the row, such as a `FollowButton`. */
  children?: ReactNode;
}

/** It includes the page's gutters. */
export function RiderRow({ rider, description, onPress, children }: RiderRowProps): ReactNode {
  const caption = description ?? rider.locationText;
  return (
    <View style={styles.row}>
      <Touchable
        label={caption ? `${rider.username}, ${caption}` : rider.username}
        onPress={() => (onPress ? onPress() : openRiderProfile(rider.id))}
        style={styles.rider}
      >
        <RiderAvatar rider={rider} size={RIDER_ROW_AVATAR_SIZE} />
        <View style={styles.text}>
          <Typography variant="bodyStrong" numberOfLines={1}>
            {rider.username}
          </Typography>
          {!!caption && (
            <Typography
              variant="caption"
              color="textSubtle"
              numberOfLines={description ? undefined : 1}
            >
              {caption}
            </Typography>
          )}
        </View>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x2, paddingHorizontal: GUTTER },
  rider: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x3,
    minHeight: 64,
    paddingVertical: SPACE.x2,
  },
  text: { flex: 1 },
});
