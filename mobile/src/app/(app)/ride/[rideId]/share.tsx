import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnRidePage } from '@/components/rides/OwnRidePage';
import { RideShareOptions } from '@/components/rides/RideShareOptions';

export default function ShareRideScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <OwnRidePage
      title={t('rides.share.title')}
      renderContent={(ride) => <RideShareOptions ride={ride} />}
    />
  );
}
