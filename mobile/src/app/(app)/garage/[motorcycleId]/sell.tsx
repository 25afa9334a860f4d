import type { ReactNode } from 'react';

import { MotorcycleListingPage } from '@/components/garage/MotorcycleListingPage';
import { MotorcycleLoader } from '@/components/garage/MotorcycleLoader';

export default function SellMotorcycleScreen(): ReactNode {
  return (
    <MotorcycleLoader>
      {(motorcycle) => <MotorcycleListingPage motorcycle={motorcycle} />}
    </MotorcycleLoader>
  );
}
