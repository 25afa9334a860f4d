import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MotorcycleLoader } from '@/components/garage/MotorcycleLoader';
import { ServiceEntryForm } from '@/components/garage/ServiceEntryForm';

export default function ServiceEntryScreen(): ReactNode {
  const { entryId, reminderId } = useLocalSearchParams<{ entryId?: string; reminderId?: string }>();
  return (
    <MotorcycleLoader>
      {(motorcycle) => (
        <ServiceEntryForm motorcycle={motorcycle} entryId={entryId} reminderId={reminderId} />
      )}
    </MotorcycleLoader>
  );
}
