import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { Controller, FormProvider, useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CurrencyRow } from '@/components/market/CurrencyRow';
import { ActionButton } from '@/components/ui/ActionButton';
import { FormPage } from '@/components/ui/FormPage';
import { PriceField } from '@/components/ui/PriceField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useServices } from '@/hooks/useAppRuntime';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import {
  createServiceReadingChange,
  formatMotorcycleName,
  type GarageChange,
} from '@/lib/garage/garageChanges';
import { serviceEntryFormSchema } from '@/lib/garage/garageFormSchemas';

import { ServiceFields } from './ServiceFields';
import { useGarageForm } from './useGarageForm';
import { useServiceEntryValues, type ServiceEntrySource } from './useServiceEntryValues';

export function ServiceEntryForm(source: ServiceEntrySource): ReactNode {
  const { motorcycle, entryId } = source;
  const { t } = useTranslation();
  const { clock } = useServices();
  const [id] = useState(() => entryId ?? randomUUID());
  const form = useSchemaForm(serviceEntryFormSchema, useServiceEntryValues(source));
  const { control, handleSubmit } = form;
  const { value: currency, onChange: setCurrency } = useController({
    control,
    name: 'currency',
  }).field;
  const { isDirty, dirtyFields } = useFormState({ control });
  const { mutation, submitChanges, confirmDeletion } = useGarageForm(motorcycle.id, isDirty);

  const submitForm = handleSubmit((fields) => {
    const changes: GarageChange[] = [{ type: 'saveEntry', entry: { ...fields, id } }];
    // A new, higher reading shows that the motorcycle has also been ridden without recording.
    if (dirtyFields.odometerKm && fields.odometerKm > motorcycle.odometerKm) {
      changes.push(createServiceReadingChange(fields, clock.now()));
    }
    submitChanges(changes);
  });

  return (
    <FormPage
      eyebrow={formatMotorcycleName(motorcycle)}
      title={t(entryId ? 'garage.entry.edit' : 'garage.entry.add')}
    >
      <FormProvider {...form}>
        <ServiceFields form="entry" />
      </FormProvider>
      <CurrencyRow value={currency} onChange={setCurrency}>
        <Controller
          control={control}
          name="costMinor"
          render={({ field: { ref, value, onChange }, fieldState }) => (
            <PriceField
              ref={ref}
              label={t('garage.entry.cost')}
              currency={currency}
              value={value}
              onChangeText={onChange}
              error={fieldState.error && t('garage.entry.costError')}
            />
          )}
        />
      </CurrencyRow>
      <SubmitButton label={t('common.save')} mutation={mutation} onPress={submitForm} />
      {!!entryId && (
        <ActionButton
          label={t('common.delete')}
          appearance="destructiveLink"
          onPress={() =>
            confirmDeletion(t('garage.entry.deleteTitle'), { type: 'deleteEntry', entryId })
          }
        />
      )}
    </FormPage>
  );
}
