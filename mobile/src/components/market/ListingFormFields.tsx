import { LISTING_CATEGORIES, LISTING_CONDITIONS } from '@kelok/core';
import type { ReactNode } from 'react';
import { Controller, useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormPhotosField } from '@/components/media/FormPhotosField';
import { FormChoiceField } from '@/components/ui/FormChoiceField';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { PriceField } from '@/components/ui/PriceField';

import { CurrencyRow } from './CurrencyRow';
import { ListingPlaceFields, type ListingFieldsProps } from './ListingPlaceFields';

export function ListingFormFields({ form }: ListingFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const { value: currency, onChange: setCurrency } = useController({
    control,
    name: 'currency',
  }).field;
  const { errors } = useFormState({ control });
  return (
    <>
      <FormPhotosField
        control={control}
        name="photos"
        label={t('market.form.photos')}
        hint={t('market.form.photosHint')}
        error={errors.photos && t('market.form.photosRequired')}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('market.form.title')}
        placeholder={t('market.form.titlePlaceholder')}
      />
      <CurrencyRow value={currency} onChange={setCurrency}>
        <Controller
          control={control}
          name="priceText"
          render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
            <PriceField
              ref={ref}
              label={t('market.form.price')}
              error={fieldState.error && t('market.form.priceInvalid')}
              currency={currency}
              value={value}
              onChangeText={onChange}
              onBlur={onBlur}
            />
          )}
        />
      </CurrencyRow>
      <FormChoiceField
        control={control}
        name="category"
        label={t('market.category')}
        options={LISTING_CATEGORIES}
        getOptionLabel={(option) => t(`market.categories.${option}`)}
      />
      <FormChoiceField
        control={control}
        name="condition"
        label={t('market.condition')}
        options={LISTING_CONDITIONS}
        getOptionLabel={(option) => t(`market.conditions.${option}`)}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('market.description')}
        placeholder={t('market.form.descriptionPlaceholder')}
        multiline
      />
      <ListingPlaceFields form={form} />
      {/* The photos cannot take the focus, so their error would be out of sight of the button. */}
      {errors.photos && (
        <Notice tone="error" icon="alert-circle" message={t('market.form.photosRequired')} />
      )}
    </>
  );
}
