import type { ReactNode } from 'react';

import { UnopenedTab } from '@/components/shell/UnopenedTab';

export default function MessagesScreen(): ReactNode {
  return <UnopenedTab name="messages" icon="message-circle" />;
}
