import type { ReactNode } from 'react';

import { CheckInOverview } from '@/components/checkIn/CheckInOverview';
import { CheckInSetup } from '@/components/checkIn/CheckInSetup';
import { useCheckIn } from '@/hooks/queries/useCheckIn';

export default function CheckInScreen(): ReactNode {
  const checkIn = useCheckIn();
  return checkIn ? <CheckInOverview checkIn={checkIn} /> : <CheckInSetup />;
}
