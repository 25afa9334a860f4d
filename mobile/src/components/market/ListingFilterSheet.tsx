import {
  createPriceInput,
  CURRENCIES,
  LISTING_CATEGORIES,
  LISTING_CONDITIONS,
  MAX_LISTING_RADIUS_KM,
  parsePriceInput,
  type Currency,
} from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '@/components/ui/FieldFrame';
import { FilterSheet } from '@/components/ui/FilterSheet';
import { OptionalChipsField } from '@/components/ui/OptionalChipsField';
import { PriceField } from '@/components/ui/PriceField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFormatter } from '@/hooks/useFormatter';
import { DEFAULT_FILTERS, type ListingFilters } from '@/lib/market/listingFilters';
import { SPACE } from '@/theme/metrics';

import { PriceColumn } from './PriceColumn';

const RADIUS_OPTIONS_KM = [5, 25, 100, MAX_LISTING_RADIUS_KM];

interface ListingFilterSheetProps {
  filters: ListingFilters;
  localCurrency: Currency;
  onApply: (filters: ListingFilters) => void;
  onClose: () => void;
}

/** Undefined for an empty field, and null for text that is not a price. */
function parsePriceBound(text: string, currency: Currency): number | null | undefined {
  return text.trim() === '' ? undefined : parsePriceInput(text, currency);
}

export function ListingFilterSheet({
  filters,
  localCurrency,
  onApply,
  onClose,
}: ListingFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const decimalSeparator = useFormatter().getDecimalSeparator();
  const [values, setValues] = useState(filters);
  const currency = values.currency ?? localCurrency;
  const formatBound = (priceMinor: number | undefined): string =>
    priceMinor === undefined ? '' : createPriceInput(priceMinor, currency, decimalSeparator);
  const [minText, setMinText] = useState(formatBound(filters.minPriceMinor));
  const [maxText, setMaxText] = useState(formatBound(filters.maxPriceMinor));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const minPriceMinor = parsePriceBound(minText, currency);
  const maxPriceMinor = parsePriceBound(maxText, currency);
  const isReversed = (minPriceMinor ?? 0) > (maxPriceMinor ?? Infinity);

  function getBoundError(
    priceMinor: number | null | undefined,
    isBelowMinimum = false,
  ): string | undefined {
    if (!isSubmitted) return undefined;
    if (priceMinor === null) return t('market.form.priceInvalid');
    return isBelowMinimum ? t('market.priceRangeReversed') : undefined;
  }

  function applyFilters(): void {
    setIsSubmitted(true);
    if (minPriceMinor === null || maxPriceMinor === null || isReversed) return;
    const hasPriceFilter =
      minPriceMinor !== undefined || maxPriceMinor !== undefined || currency !== localCurrency;
    onApply({
      ...values,
      minPriceMinor,
      maxPriceMinor,
      currency: hasPriceFilter ? currency : undefined,
    });
  }

  return (
    <FilterSheet onReset={() => onApply(DEFAULT_FILTERS)} onApply={applyFilters} onClose={onClose}>
      <View style={styles.prices}>
        <PriceColumn>
          <PriceField
            label={t('market.minPrice')}
            currency={currency}
            value={minText}
            onChangeText={setMinText}
            error={getBoundError(minPriceMinor)}
          />
        </PriceColumn>
        <PriceColumn>
          <PriceField
            label={t('market.maxPrice')}
            currency={currency}
            value={maxText}
            onChangeText={setMaxText}
            error={getBoundError(maxPriceMinor, isReversed)}
          />
        </PriceColumn>
      </View>
      <FieldFrame label={t('market.currency')}>
        <SegmentedControl
          label={t('market.currency')}
          options={CURRENCIES}
          getOptionLabel={(option) => option}
          value={currency}
          onChange={(option) => setValues({ ...values, currency: option })}
        />
      </FieldFrame>
      <FieldFrame label={t('market.radius')}>
        <SegmentedControl
          label={t('market.radius')}
          options={RADIUS_OPTIONS_KM}
          getOptionLabel={(value) => t('market.kilometers', { value })}
          value={values.radiusKm}
          onChange={(radiusKm) => setValues({ ...values, radiusKm })}
        />
      </FieldFrame>
      <OptionalChipsField
        label={t('market.category')}
        options={LISTING_CATEGORIES}
        getOptionLabel={(option) => t(`market.categories.${option}`)}
        value={values.category}
        onChange={(category) => setValues({ ...values, category })}
      />
      <OptionalChipsField
        label={t('market.condition')}
        options={LISTING_CONDITIONS}
        getOptionLabel={(option) => t(`market.conditions.${option}`)}
        value={values.condition}
        onChange={(condition) => setValues({ ...values, condition })}
      />
    </FilterSheet>
  );
}

const styles = StyleSheet.create({
  prices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.x2, rowGap: SPACE.x4 },
});
