import { rideFieldsSchema, type Ride } from '@kelok/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RideFormFields } from '@/components/rides/RideFormFields';
import { FormPage } from '@/components/ui/FormPage';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Skeleton } from '@/components/ui/Skeleton';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useRide, useUpdateRideMutation } from '@/hooks/queries/useRides';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { navigateBack } from '@/lib/navigateBack';

function EditRideForm({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const update = useUpdateRideMutation(ride.id);
  const { control, handleSubmit } = useSchemaForm(rideFieldsSchema, rideFieldsSchema.parse(ride));
  const releaseGuard = useDiscardGuard(useFormState({ control }).isDirty);

  function closeScreen(): void {
    releaseGuard();
    navigateBack();
  }

  return (
    <>
      <RideFormFields control={control} />
      <SubmitButton
        label={t('common.save')}
        mutation={update}
        onPress={handleSubmit((fields) => update.mutate(fields, { onSuccess: closeScreen }))}
      />
    </>
  );
}

export default function EditRideScreen(): ReactNode {
  const { t } = useTranslation();
  const { rideId } = useLocalSearchParams<{ rideId: string }>();
  const { ride, query } = useRide(rideId);
  return (
    <FormPage eyebrow={t('rides.myRides')} title={t('rides.edit')}>
      {ride ? (
        <EditRideForm ride={ride} />
      ) : (
        <QueryFallback query={query} skeleton={<Skeleton height={320} />} />
      )}
    </FormPage>
  );
}
