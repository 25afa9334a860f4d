import {
  getLocalCurrency,
  LISTING_CATEGORIES,
  MAX_LISTING_RADIUS_KM,
  type ListingSort,
} from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterButton } from '@/components/ui/FilterButton';
import { FilterChips } from '@/components/ui/FilterChips';
import { SearchField } from '@/components/ui/SearchField';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useListingSearch } from '@/hooks/queries/useListings';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { Place } from '@/hooks/usePlace';
import { countActiveFilters, type ListingFilters } from '@/lib/market/listingFilters';
import { GUTTER, SPACE } from '@/theme/metrics';

import { BrowseToolbar } from './BrowseToolbar';
import { ListingFilterSheet } from './ListingFilterSheet';
import { ListingGrid } from './ListingGrid';

interface MarketBrowserProps {
  place: Place;
  filters: ListingFilters;
  onFiltersChange: (filters: ListingFilters) => void;
  onPlacePress: () => void;
}

export function MarketBrowser({
  place,
  filters,
  onFiltersChange,
  onPlacePress,
}: MarketBrowserProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [sort, setSort] = useState<ListingSort>('nearest');
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const search = { ...filters, sort, text: useDebouncedValue(searchText.trim()) };
  const list = useListingSearch(place, search);
  const isNarrowed = [search.text, filters.category, filters.condition, filters.currency].some(
    Boolean,
  );

  function clearSearch(): void {
    setSearchText('');
    onFiltersChange({ radiusKm: filters.radiusKm });
  }

  function getEmptyAction(): { label: string; onPress: () => void } {
    if (filters.radiusKm < MAX_LISTING_RADIUS_KM) {
      return {
        label: t('market.widenSearch', { radiusKm: MAX_LISTING_RADIUS_KM }),
        onPress: () => onFiltersChange({ ...filters, radiusKm: MAX_LISTING_RADIUS_KM }),
      };
    }
    return isNarrowed
      ? { label: t('market.clearFilters'), onPress: clearSearch }
      : { label: t('places.choose'), onPress: onPlacePress };
  }

  return (
    <>
      <View style={styles.searchRow}>
        <SearchField
          label={t('market.search')}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
        <FilterButton
          activeCount={countActiveFilters(filters)}
          onPress={() => setIsFilterOpen(true)}
        />
      </View>
      <FilterChips
        label={t('market.category')}
        options={[null, ...LISTING_CATEGORIES]}
        getOptionLabel={(option) => t(option ? `market.categories.${option}` : 'filters.all')}
        value={filters.category ?? null}
        onChange={(option) => onFiltersChange({ ...filters, category: option ?? undefined })}
      />
      <ListingGrid
        // Each search starts at the top of its results.
        key={JSON.stringify(search)}
        {...list}
        center={place}
        header={
          <BrowseToolbar
            place={place}
            sort={sort}
            onPlacePress={onPlacePress}
            onSortChange={setSort}
          />
        }
        emptyState={
          <StatusMessage
            icon={isNarrowed ? 'search' : 'tag'}
            title={t(isNarrowed ? 'market.noMatchTitle' : 'market.emptyTitle')}
            message={t(isNarrowed ? 'market.noMatchMessage' : 'market.emptyMessage', {
              radiusKm: filters.radiusKm,
            })}
            action={getEmptyAction()}
          />
        }
      />
      {isFilterOpen && (
        <ListingFilterSheet
          filters={filters}
          localCurrency={getLocalCurrency(place)}
          onClose={() => setIsFilterOpen(false)}
          onApply={(nextFilters) => {
            onFiltersChange(nextFilters);
            setIsFilterOpen(false);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    gap: SPACE.x2,
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.x3,
    paddingBottom: SPACE.x2,
  },
  search: { flex: 1 },
});
