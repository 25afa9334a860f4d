import { findPlaceName, getLocalCurrency, snapPosition, type LatLng } from '@kelok/core';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PlacePicker } from '@/components/location/PlacePicker';
import { FormTextField } from '@/components/ui/FormTextField';
import { PickerField } from '@/components/ui/PickerField';
import { useMarketCenter } from '@/hooks/useMarketCenter';
import { useDefaultPlace } from '@/hooks/usePlace';
import type { ListingDraft } from '@/lib/market/listingForm';
import type { ListingContent } from '@/lib/market/listingOperations';
import { useLanguage } from '@/store/settingsStore';

export interface ListingFieldsProps {
  form: UseFormReturn<ListingDraft, unknown, ListingContent>;
}

export function ListingPlaceFields({
  form: { control, getValues, setValue },
}: ListingFieldsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const {
    field: { value: position, onChange },
    fieldState,
  } = useController({ control, name: 'position' });
  const defaultPlace = useDefaultPlace();
  const marketCenter = useMarketCenter().place;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const townName = position && findPlaceName(position, language);

  function changePosition(nextPosition: LatLng): void {
    const { placeName, priceText } = getValues();
    onChange(snapPosition(nextPosition));
    // Only defaults follow the position; what the rider typed stays.
    if (placeName === '' || placeName === townName) {
      const nextName = findPlaceName(nextPosition, language) ?? '';
      setValue('placeName', nextName, { shouldValidate: nextName !== '' });
    }
    if (priceText === '') setValue('currency', getLocalCurrency(nextPosition));
  }

  // The phone's position can arrive after the form has opened.
  const applyDefaultPlace = useEffectEvent(changePosition);
  useEffect(() => {
    if (!position && defaultPlace) applyDefaultPlace(defaultPlace);
  }, [position, defaultPlace]);

  return (
    <>
      <PickerField
        label={t('market.form.location')}
        hint={t('market.form.locationHint')}
        error={fieldState.error && t('market.form.locationRequired')}
        value={position && (townName ? t('market.nearTown', { townName }) : t('places.pin'))}
        placeholder={t('places.choose')}
        icon="map-pin"
        onPress={() => setIsPickerOpen(true)}
      />
      <FormTextField
        control={control}
        name="placeName"
        label={t('market.form.placeName')}
        hint={t('market.form.placeNameHint')}
        autoCapitalize="words"
      />
      {isPickerOpen && (
        <PlacePicker
          title={t('market.form.location')}
          value={position ?? marketCenter}
          onChange={changePosition}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
