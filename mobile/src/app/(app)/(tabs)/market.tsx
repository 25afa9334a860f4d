import { getLocalCurrency } from '@kelok/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlacePicker } from '@/components/location/PlacePicker';
import { CARD_PADDING } from '@/components/market/ListingCard';
import { ListingGridSkeleton } from '@/components/market/ListingGrid';
import { MarketBrowser } from '@/components/market/MarketBrowser';
import { TabPage } from '@/components/shell/TabPage';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useMarketCenter } from '@/hooks/useMarketCenter';
import { usePlaceLabel, type Place } from '@/hooks/usePlace';
import { DEFAULT_FILTERS } from '@/lib/market/listingFilters';
import { GUTTER } from '@/theme/metrics';

export default function MarketTab(): ReactNode {
  const { t } = useTranslation();
  const { place, isLoading, setPlace } = useMarketCenter();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const area = `${usePlaceLabel(place)} · ${t('market.kilometers', { value: filters.radiusKm })}`;

  function changePlace(nextPlace: Place): void {
    setPlace(nextPlace);
    const { category, condition, radiusKm, currency } = filters;
    // A price range in another country's currency would match nothing there.
    if (currency !== getLocalCurrency(nextPlace)) setFilters({ category, condition, radiusKm });
  }

  return (
    <TabPage eyebrow={place ? area : t('market.eyebrow')} title={t('common.tabs.market')}>
      {place && (
        <MarketBrowser
          place={place}
          filters={filters}
          onFiltersChange={setFilters}
          onPlacePress={() => setIsPickerOpen(true)}
        />
      )}
      {!place && isLoading && (
        <View style={styles.skeleton}>
          <ListingGridSkeleton />
        </View>
      )}
      {!place && !isLoading && (
        <StatusMessage
          icon="map-pin"
          title={t('market.noPlaceTitle')}
          message={t('market.noPlaceMessage')}
          action={{ label: t('places.choose'), onPress: () => setIsPickerOpen(true) }}
        />
      )}
      <FloatingButton
        icon="plus"
        label={t('market.sell')}
        onPress={() => router.push('/market/new')}
      />
      {isPickerOpen && (
        <PlacePicker
          title={t('market.searchNear')}
          value={place}
          onChange={changePlace}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: GUTTER - CARD_PADDING },
});
