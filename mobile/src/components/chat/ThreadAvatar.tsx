import type { Thread } from '@kelok/core';
import type { ReactNode } from 'react';

import { GroupPicture } from '@/components/groups/GroupPicture';
import { RiderAvatar } from '@/components/riders/RiderAvatar';
import { CORNER } from '@/theme/metrics';

export function ThreadAvatar({ thread, size }: { thread: Thread; size: number }): ReactNode {
  const { peer, group } = thread;
  if (peer) return <RiderAvatar rider={peer} size={size} />;
  const style = { width: size, height: size, borderRadius: CORNER.control };
  return group && <GroupPicture group={group} style={style} />;
}
