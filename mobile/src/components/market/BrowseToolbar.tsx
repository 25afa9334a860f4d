import { LISTING_SORTS, type ListingSort } from '@kelok/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { usePlaceLabel, type Place } from '@/hooks/usePlace';
import { SPACE, TARGET_SIZE } from '@/theme/metrics';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';

import { CARD_PADDING } from './ListingCard';

interface ToolbarButtonProps {
  /** Omitted on a narrow screen, so that the three buttons fit in one row. */
  icon: IconName;
  /** Names the setting whose value is `text`. */
  name?: string;
  text: string;
  onPress: () => void;
}

function ToolbarButton({ icon, name, text, onPress }: ToolbarButtonProps): ReactNode {
  const isNarrow = useIsNarrowScreen();
  return (
    <Touchable
      label={name ? `${name}: ${text}` : text}
      onPress={() => onPress()}
      style={styles.button}
    >
      {!isNarrow && <Icon name={icon} size={15} color="accent" />}
      <Typography variant="captionStrong" color="accent" style={styles.text}>
        {text}
      </Typography>
    </Touchable>
  );
}

interface BrowseToolbarProps {
  place: Place;
  sort: ListingSort;
  onPlacePress: () => void;
  onSortChange: (sort: ListingSort) => void;
}

export function BrowseToolbar({
  place,
  sort,
  onPlacePress,
  onSortChange,
}: BrowseToolbarProps): ReactNode {
  const { t } = useTranslation();
  const placeLabel = usePlaceLabel(place);
  const [isSortOpen, setIsSortOpen] = useState(false);
  return (
    <View style={styles.toolbar}>
      <ToolbarButton
        icon="map-pin"
        name={t('market.searchNear')}
        text={placeLabel}
        onPress={onPlacePress}
      />
      <View style={styles.sort}>
        <ToolbarButton
          icon="chevrons-down"
          name={t('market.sortBy')}
          text={t(`market.sorts.${sort}`)}
          onPress={() => setIsSortOpen(true)}
        />
      </View>
      <ToolbarButton
        icon="tag"
        text={t('market.myItems')}
        onPress={() => router.push('/market/mine')}
      />
      {isSortOpen && (
        <MenuSheet
          title={t('market.sortBy')}
          onClose={() => setIsSortOpen(false)}
          items={LISTING_SORTS.map((option) => ({
            label: t(`market.sorts.${option}`),
            isSelected: option === sort,
            onPress: () => onSortChange(option),
          }))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.x4,
    paddingHorizontal: CARD_PADDING,
  },
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACE.x1,
    minWidth: TARGET_SIZE.finger,
    minHeight: TARGET_SIZE.finger,
  },
  text: { flexShrink: 1 },
  sort: { flexGrow: 1, alignItems: 'flex-start' },
});
