import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MotorcycleLoader } from '@/components/garage/MotorcycleLoader';
import { ReminderForm } from '@/components/garage/ReminderForm';

export default function ReminderScreen(): ReactNode {
  const { reminderId } = useLocalSearchParams<{ reminderId?: string }>();
  return (
    <MotorcycleLoader>
      {(motorcycle) => <ReminderForm motorcycle={motorcycle} reminderId={reminderId} />}
    </MotorcycleLoader>
  );
}
