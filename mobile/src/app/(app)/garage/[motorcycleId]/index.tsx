import type { ReactNode } from 'react';

import { MotorcycleDetail } from '@/components/garage/MotorcycleDetail';
import { MotorcycleLoader } from '@/components/garage/MotorcycleLoader';

export default function MotorcycleScreen(): ReactNode {
  return (
    <MotorcycleLoader>
      {(motorcycle) => <MotorcycleDetail motorcycle={motorcycle} />}
    </MotorcycleLoader>
  );
}
