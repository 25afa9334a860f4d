import type { ReactNode } from 'react';

import { MotorcycleForm } from '@/components/garage/MotorcycleForm';

export default function AddMotorcycleScreen(): ReactNode {
  return <MotorcycleForm />;
}
