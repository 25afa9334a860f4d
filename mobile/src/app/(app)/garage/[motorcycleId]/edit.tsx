import type { ReactNode } from 'react';

import { MotorcycleForm } from '@/components/garage/MotorcycleForm';
import { MotorcycleLoader } from '@/components/garage/MotorcycleLoader';

export default function EditMotorcycleScreen(): ReactNode {
  return (
    <MotorcycleLoader>
      {(motorcycle) => <MotorcycleForm motorcycle={motorcycle} />}
    </MotorcycleLoader>
  );
}
