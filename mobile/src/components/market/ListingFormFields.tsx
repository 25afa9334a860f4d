import { LISTING_CATEGORIES, LISTING_CONDITIONS } from '@kelok/core';
import type { ReactNode } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FormPhotosField } from '@/components/media/FormPhotosField';
import { FormChoiceField } from '@/components/ui/FormChoiceField';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { PriceField } from '@/components/ui/PriceField';
import { SPACE } from '@/theme/metrics';

import { CurrencyField } from './CurrencyField';
import { ListingPlaceFields, type ListingFieldsProps } from './ListingPlaceFields';

const CURRENCY_FIELD_WIDTH = 104;

export function ListingFormFields({ form }: ListingFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });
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
      <View style={styles.priceRow}>
        <View style={styles.price}>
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
        </View>
        <View style={{ width: CURRENCY_FIELD_WIDTH * Math.max(1, fontScale) }}>
          <Controller
            control={control}
            name="currency"
            render={({ field: { value, onChange } }) => (
              <CurrencyField value={value} onChange={onChange} />
            )}
          />
        </View>
      </View>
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

const styles = StyleSheet.create({
  priceRow: { flexDirection: 'row', gap: SPACE.x2 },
  price: { flex: 1 },
});
