import type { ListingSearch } from '@kelok/core';

export type ListingFilters = Pick<
  ListingSearch,
  'category' | 'condition' | 'radiusKm' | 'currency' | 'minPriceMinor' | 'maxPriceMinor'
>;

export const DEFAULT_FILTERS: ListingFilters = { radiusKm: 25 };

/** The price range and its currency count as one filter. */
export function countActiveFilters({
  category,
  condition,
  radiusKm,
  currency,
}: ListingFilters): number {
  return [category, condition, currency, radiusKm !== DEFAULT_FILTERS.radiusKm].filter(Boolean)
    .length;
}
