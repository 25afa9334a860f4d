import type { RiderSummary } from '@kelok/core';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';

interface RiderAvatarProps {
  rider: Pick<RiderSummary, 'username' | 'avatarUrl'>;
  size: number;
}

/** Decorative: the username beside it carries the label. */
export function RiderAvatar({ rider, size }: RiderAvatarProps): ReactNode {
  return <Avatar username={rider.username} size={size} />;
}
