import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterButton } from '@/components/ui/FilterButton';
import { Icon } from '@/components/ui/Icon';
import { SEARCH_FIELD_HEIGHT } from '@/components/ui/SearchField';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useFieldBoxStyles } from '@/components/ui/useFieldBoxStyles';
import { usePlaceLabel, type Place } from '@/hooks/usePlace';
import { countFilters, type DiscoverCriteria } from '@/lib/rides/discoverCriteria';
import { SPACE } from '@/theme/metrics';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';

interface DiscoverToolbarProps {
  place: Place;
  criteria: DiscoverCriteria;
  onPlacePress: () => void;
  onFiltersPress: () => void;
}

export function DiscoverToolbar({
  place,
  criteria,
  onPlacePress,
  onFiltersPress,
}: DiscoverToolbarProps): ReactNode {
  const { t } = useTranslation();
  const boxStyles = useFieldBoxStyles();
  const isNarrow = useIsNarrowScreen();
  const placeLabel = usePlaceLabel(place);
  const radiusLabel = `${criteria.radiusKm} ${t('common.units.km')}`;
  return (
    <View style={styles.toolbar}>
      <Touchable
        label={`${t('places.choose')}: ${placeLabel}, ${radiusLabel}`}
        onPress={onPlacePress}
        style={[boxStyles.box, styles.place]}
      >
        <Icon name="map-pin" size={18} color="accent" />
        <View style={styles.labels}>
          <Typography variant="bodyStrong" numberOfLines={1}>
            {placeLabel}
          </Typography>
          <Typography color="textSubtle">{radiusLabel}</Typography>
        </View>
        {!isNarrow && <Icon name="chevron-down" size={18} color="textSubtle" />}
      </Touchable>
      <FilterButton activeCount={countFilters(criteria.filters)} onPress={onFiltersPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACE.x2,
    pointerEvents: 'box-none',
  },
  place: {
    flexShrink: 1,
    minHeight: SEARCH_FIELD_HEIGHT,
    gap: SPACE.x2,
    paddingHorizontal: SPACE.x3,
  },
  labels: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.x2 },
});
