import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ThreadFallback } from '@/components/chat/ThreadFallback';
import { ThreadPage } from '@/components/chat/ThreadPage';
import { useDirectThreadQuery } from '@/hooks/queries/useThreads';

export default function DirectThreadScreen(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const query = useDirectThreadQuery(userId);
  return query.data ? (
    <ThreadPage threadId={query.data.threadId} />
  ) : (
    <ThreadFallback query={query} />
  );
}
