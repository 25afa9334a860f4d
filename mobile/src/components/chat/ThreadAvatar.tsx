import type { Thread } from '@kelok/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RiderAvatar } from '@/components/riders/RiderAvatar';
import { Icon } from '@/components/ui/Icon';
import { CORNER } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export function ThreadAvatar({ thread, size }: { thread: Thread; size: number }): ReactNode {
  const styles = useStyles();
  if (thread.peer) return <RiderAvatar rider={thread.peer} size={size} />;
  return (
    <View style={[styles.group, { width: size, height: size }]}>
      <Icon name="users" size={size * 0.45} color="highlight" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
    backgroundColor: colors.ink,
  },
}));
