import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormPhotosField } from '@/components/media/FormPhotosField';
import { FormPage } from '@/components/ui/FormPage';
import { FormTextField } from '@/components/ui/FormTextField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useServices } from '@/hooks/useAppRuntime';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import {
  createOdometerChange,
  type GarageChange,
  type GarageMotorcycle,
} from '@/lib/garage/garageChanges';
import { motorcycleFormSchema } from '@/lib/garage/garageFormSchemas';

import { NumberField } from './NumberField';
import { useGarageForm } from './useGarageForm';

/** Adds a motorcycle, or edits `motorcycle`. */
export function MotorcycleForm({ motorcycle }: { motorcycle?: GarageMotorcycle }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [motorcycleId] = useState(() => motorcycle?.id ?? randomUUID());
  const { control, handleSubmit } = useSchemaForm(motorcycleFormSchema, {
    make: motorcycle?.make ?? '',
    model: motorcycle?.model ?? '',
    year: String(motorcycle?.year ?? ''),
    odometerKm: '',
    photos: motorcycle?.photoUrl ? [motorcycle.photoUrl] : [],
  });
  const { mutation, submitChanges } = useGarageForm(
    motorcycleId,
    useFormState({ control }).isDirty,
  );

  const submitForm = handleSubmit(({ odometerKm, photos, ...fields }) => {
    const changes: GarageChange[] = [{ type: 'save', fields, photos }];
    if (odometerKm !== null) changes.push(createOdometerChange(odometerKm, clock.now()));
    submitChanges(changes);
  });

  return (
    <FormPage eyebrow={t('garage.title')} title={t(motorcycle ? 'garage.edit' : 'garage.add')}>
      <FormPhotosField
        control={control}
        name="photos"
        label={t('garage.form.photo')}
        hint={t('garage.form.photoHint')}
        maxCount={1}
      />
      <FormTextField
        control={control}
        name="make"
        label={t('garage.form.make')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="model"
        label={t('garage.form.model')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <NumberField
        control={control}
        name="year"
        label={t('garage.form.year')}
        errorText={t('garage.form.yearError')}
      />
      {!motorcycle && (
        <NumberField
          control={control}
          name="odometerKm"
          label={t('garage.form.odometer')}
          hint={t('garage.form.odometerHint')}
          errorText={t('garage.form.odometerError')}
        />
      )}
      <SubmitButton label={t('common.save')} mutation={mutation} onPress={submitForm} />
    </FormPage>
  );
}
