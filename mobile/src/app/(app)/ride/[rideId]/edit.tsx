import { rideFieldsSchema, type Ride } from '@kelok/core';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MotorcyclePicker } from '@/components/garage/MotorcyclePicker';
import { useMotorcycleChoice } from '@/components/garage/useMotorcycleChoice';
import { OwnRidePage } from '@/components/rides/OwnRidePage';
import { RideFormFields } from '@/components/rides/RideFormFields';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useRideMotorcycleId } from '@/hooks/queries/useGarage';
import { useUpdateRideMutation } from '@/hooks/queries/useRides';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { navigateBack } from '@/lib/navigateBack';

function EditRideForm({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const update = useUpdateRideMutation(ride.id);
  const { control, handleSubmit } = useSchemaForm(rideFieldsSchema, rideFieldsSchema.parse(ride));
  const motorcycleChoice = useMotorcycleChoice(ride.id, useRideMotorcycleId(ride.id));
  const releaseGuard = useDiscardGuard(
    useFormState({ control }).isDirty || motorcycleChoice.isChanged,
  );

  function handleRideSaved(): void {
    motorcycleChoice.saveChoice();
    releaseGuard();
    navigateBack();
  }

  return (
    <>
      <RideFormFields control={control} />
      <MotorcyclePicker choice={motorcycleChoice} />
      <SubmitButton
        label={t('common.save')}
        mutation={update}
        onPress={handleSubmit((fields) => update.mutate(fields, { onSuccess: handleRideSaved }))}
      />
    </>
  );
}

export default function EditRideScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <OwnRidePage title={t('rides.edit')} renderContent={(ride) => <EditRideForm ride={ride} />} />
  );
}
