import type { ReactNode } from 'react';

import { UnopenedTab } from '@/components/shell/UnopenedTab';

export default function GroupsScreen(): ReactNode {
  return <UnopenedTab name="groups" icon="users" />;
}
