import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { CORNER } from '@/theme/metrics';

import { AttachedRideCard } from './AttachedRideCard';
import { RideAudienceNotice } from './RideAudienceNotice';
import { RidePickerSheet } from './RidePickerSheet';
import { useOwnRideSummary } from './useOwnRideSummary';

function SelectedRide({ rideId }: { rideId: string }): ReactNode {
  const { t } = useTranslation();
  const { ride, isLoading } = useOwnRideSummary(rideId);
  if (!ride && isLoading) return <Skeleton height={112} borderRadius={CORNER.card} />;
  if (!ride) return <Notice tone="neutral" icon="eye-off" message={t('feed.ride.unavailable')} />;
  return (
    <>
      <AttachedRideCard ride={ride} />
      <RideAudienceNotice ride={ride} />
    </>
  );
}

interface RideFieldProps {
  rideId: string | null;
  onChange: (rideId: string | null) => void;
}

export function RideField({ rideId, onChange }: RideFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <FieldFrame label={t('feed.ride.label')}>
      {rideId ? (
        <>
          <SelectedRide rideId={rideId} />
          <ActionButton
            label={t('feed.ride.detach')}
            icon="x"
            appearance="link"
            size="compact"
            onPress={() => onChange(null)}
          />
        </>
      ) : (
        <ActionButton
          label={t('feed.ride.attach')}
          icon="navigation"
          appearance="outlined"
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && <RidePickerSheet onSelect={onChange} onClose={() => setIsPicking(false)} />}
    </FieldFrame>
  );
}
