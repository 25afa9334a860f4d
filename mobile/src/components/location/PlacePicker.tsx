import { getTownName, searchTowns, sortTownsByDistance, type LatLng } from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';
import { useMapOrigin, usePositionRequest, type Place } from '@/hooks/usePlace';
import { useLanguage } from '@/store/settingsStore';
import { SPACE } from '@/theme/metrics';

import { MapPinPicker } from './MapPinPicker';
import { PositionFailureNotice } from './PositionFailureNotice';

const VISIBLE_TOWN_COUNT = 5;

interface PlacePickerProps {
  title: string;
  /** The current choice, where the map opens and near which towns are suggested. */
  value: LatLng | null;
  /** The position is exact; snap it before it leaves the phone if that is not needed. */
  onChange: (place: Place) => void;
  onClose: () => void;
}

/** Offers the phone's position, a map pin or a town. Choosing one closes it. */
export function PlacePicker({ title, value, onChange, onClose }: PlacePickerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const mapOrigin = useMapOrigin();
  const { requestPosition, isPending, failure } = usePositionRequest();
  const [searchText, setSearchText] = useState('');
  const [isMapOpen, setIsMapOpen] = useState(false);
  const isSearching = searchText.trim() !== '';
  const towns = isSearching ? searchTowns(searchText) : sortTownsByDistance(value ?? mapOrigin);

  function choosePlace(source: Place['source'], { lat, lng }: LatLng): void {
    onChange({ source, lat, lng });
    onClose();
  }

  if (isMapOpen) {
    return (
      <MapPinPicker
        title={title}
        initialPosition={value ?? mapOrigin}
        onConfirm={(position) => choosePlace('pin', position)}
        onClose={() => setIsMapOpen(false)}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <SearchField
        label={t('places.searchTowns')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <View style={styles.options}>
        <PositionFailureNotice failure={failure} />
        {towns.length === 0 && <Typography color="textSubtle">{t('places.noTown')}</Typography>}
        {(!isSearching || towns.length === 0) && (
          <>
            <ListRow
              icon="navigation"
              label={t('places.useMyLocation')}
              description={isPending ? t('places.locating') : undefined}
              trailingIcon={null}
              onPress={() => requestPosition((position) => choosePlace('device', position))}
            />
            <ListRow icon="map" label={t('places.dropPin')} onPress={() => setIsMapOpen(true)} />
          </>
        )}
        {towns.slice(0, VISIBLE_TOWN_COUNT).map((town) => (
          <ListRow
            key={town.name}
            icon="map-pin"
            label={getTownName(town, language)}
            description={t(`places.countries.${town.country}`)}
            trailingIcon={null}
            onPress={() => choosePlace('town', town)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The minimum keeps the sheet from resizing with each keystroke.
  options: { minHeight: 300, paddingTop: SPACE.x2 },
});
