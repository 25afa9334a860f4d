import type { ReactNode } from 'react';

import { UnopenedTab } from '@/components/shell/UnopenedTab';

export default function FeedScreen(): ReactNode {
  return <UnopenedTab name="feed" icon="home" />;
}
