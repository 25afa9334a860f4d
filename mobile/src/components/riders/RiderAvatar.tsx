import type { ReactNode } from 'react';

import { PhotoImage } from '@/components/media/PhotoImage';
import { Avatar } from '@/components/ui/Avatar';
import type { Photo } from '@/lib/media/photo';

interface RiderAvatarProps {
  rider: { username: string; avatarUrl: Photo | null };
  size: number;
}

/** Decorative: the username beside it carries the label. */
export function RiderAvatar({ rider: { username, avatarUrl }, size }: RiderAvatarProps): ReactNode {
  if (!avatarUrl) return <Avatar username={username} size={size} />;
  return (
    <PhotoImage photo={avatarUrl} style={{ width: size, height: size, borderRadius: size / 2 }} />
  );
}
