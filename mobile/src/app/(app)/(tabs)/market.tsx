import type { ReactNode } from 'react';

import { UnopenedTab } from '@/components/shell/UnopenedTab';

export default function MarketScreen(): ReactNode {
  return <UnopenedTab name="market" icon="tag" />;
}
