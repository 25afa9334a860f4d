import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ThreadPage } from '@/components/chat/ThreadPage';

export default function ThreadScreen(): ReactNode {
  const { threadId } = useLocalSearchParams<{ threadId: string }>();
  return <ThreadPage threadId={threadId} />;
}
