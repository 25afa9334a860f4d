import type { LatLng } from '@kelok/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/components/media/PhotoImage';
import { PriceText } from '@/components/ui/PriceText';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/hooks/useFormatter';
import type { DisplayedSummary } from '@/lib/market/pendingListings';
import { CORNER, SPACE } from '@/theme/metrics';

import { ListingStatusBadge, useListingStatus } from './ListingStatusBadge';
import { useDistanceLabel } from './useDistanceLabel';

/** Half of the gap between two cards. */
export const CARD_PADDING = 6;
export const CARD_PHOTO_ASPECT_RATIO = 20 / 19;

interface ListingCardProps {
  listing: DisplayedSummary;
  /** Without it, the card names the place and not the distance. */
  center: LatLng | null;
}

export function ListingCard({ listing, center }: ListingCardProps): ReactNode {
  const { t } = useTranslation();
  const price = useFormatter().formatPrice(listing.priceMinor, listing.currency);
  const status = useListingStatus(listing);
  const distance = useDistanceLabel(center, listing);
  const caption = `${t(`market.conditions.${listing.condition}`)} · ${distance ?? listing.placeName}`;
  const isClosed = listing.state === 'sold' || listing.state === 'removed';
  const [photo] = listing.photoUrls;
  return (
    <Touchable
      label={[listing.title, price, caption, status && t(`market.status.${status}`)]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.push(`/market/${listing.id}`)}
      style={styles.card}
    >
      <View>
        {photo && <PhotoImage photo={photo} style={[styles.photo, isClosed && styles.faded]} />}
        {status && (
          <View style={styles.badge}>
            <ListingStatusBadge status={status} />
          </View>
        )}
      </View>
      <PriceText variant="subheading" price={price} />
      <Typography numberOfLines={2}>{listing.title}</Typography>
      <Typography variant="caption" color="textSubtle" numberOfLines={2}>
        {caption}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: CARD_PADDING, paddingBottom: SPACE.x4 },
  photo: { aspectRatio: CARD_PHOTO_ASPECT_RATIO, marginBottom: 6, borderRadius: CORNER.control },
  faded: { opacity: 0.5 },
  badge: {
    position: 'absolute',
    top: SPACE.x2,
    left: SPACE.x2,
    right: SPACE.x2,
    alignItems: 'flex-start',
  },
});
