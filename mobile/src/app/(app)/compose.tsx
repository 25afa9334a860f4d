import { idSchema } from '@kelok/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PostComposer } from '@/components/feed/PostComposer';

export default function ComposeScreen(): ReactNode {
  const rideId = idSchema.safeParse(useLocalSearchParams().rideId).data;
  return <PostComposer initialFields={rideId ? { rideId } : {}} />;
}
