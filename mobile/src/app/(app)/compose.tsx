import { idSchema } from '@kelok/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PostComposer } from '@/components/feed/PostComposer';
import { useSuspensionEnd } from '@/hooks/queries/useOwnSanctions';

export default function ComposeScreen(): ReactNode {
  const rideId = idSchema.safeParse(useLocalSearchParams().rideId).data;
  if (useSuspensionEnd()) return <Redirect href="/account-status" />;
  return <PostComposer initialFields={rideId ? { rideId } : {}} />;
}
