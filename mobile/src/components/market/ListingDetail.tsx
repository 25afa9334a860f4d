import type { LatLng } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { RouteMap } from '@/components/map/RouteMap';
import { PhotoCarousel } from '@/components/media/PhotoCarousel';
import { OutboxFailureNotice } from '@/components/outbox/OutboxFailureNotice';
import { RiderRow } from '@/components/riders/RiderRow';
import { Notice } from '@/components/ui/Notice';
import { PriceText } from '@/components/ui/PriceText';
import { Section } from '@/components/ui/Section';
import { Typography } from '@/components/ui/Typography';
import { useAccount } from '@/hooks/useAccount';
import { useDayLabel } from '@/hooks/useDayLabel';
import { useFormatter } from '@/hooks/useFormatter';
import { useMarketCenter } from '@/hooks/useMarketCenter';
import { useFirstOutboxEntry } from '@/hooks/useOutboxEntries';
import type { DisplayedListing } from '@/lib/market/pendingListings';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

import { ListingStatusBadge, useListingStatus } from './ListingStatusBadge';
import { useDistanceLabel } from './useDistanceLabel';

export const PHOTO_ASPECT_RATIO = 4 / 3;
const AREA_RADIUS_M = 1000;
const AREA_ZOOM = 12.5;

function AreaMap({ center }: { center: LatLng }): ReactNode {
  const styles = useStyles();
  const { accent } = useTheme().colors;
  const circle = {
    id: 'area',
    center,
    radiusM: AREA_RADIUS_M,
    strokeColor: accent,
    fillColor: `${accent}22`,
  };
  return <RouteMap focus={{ center, zoom: AREA_ZOOM }} circles={[circle]} style={styles.map} />;
}

export function ListingDetail({ listing }: { listing: DisplayedListing }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const status = useListingStatus(listing);
  const entry = useFirstOutboxEntry(listing.id);
  const distance = useDistanceLabel(useMarketCenter().place, listing);
  const day = useDayLabel(listing.createdAt);
  const isSeller = useAccount().id === listing.seller.id;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <PhotoCarousel photos={listing.photoUrls} aspectRatio={PHOTO_ASPECT_RATIO} />
      <View style={styles.heading}>
        <View style={styles.eyebrowRow}>
          <Typography variant="eyebrow" color="accent">
            {`${t(`market.categories.${listing.category}`)} · ${t(`market.conditions.${listing.condition}`)}`}
          </Typography>
          {status && <ListingStatusBadge status={status} />}
        </View>
        <PriceText
          variant="title"
          price={formatter.formatPrice(listing.priceMinor, listing.currency)}
        />
        <Typography variant="largeStrong" role="heading">
          {listing.title}
        </Typography>
        <Typography variant="caption" color="textSubtle" style={styles.caption}>
          {[listing.placeName, distance, day].filter(Boolean).join(' · ')}
        </Typography>
        {entry && <OutboxFailureNotice entry={entry} />}
        {listing.hidden && (
          <Notice tone="warning" icon="eye-off" message={t('market.hiddenNotice')} />
        )}
      </View>
      <View style={styles.seller}>
        <RiderRow
          rider={listing.seller}
          description={t('market.memberSince', {
            date: formatter.formatDate(listing.sellerJoinedAt, 'monthWithYear'),
          })}
        />
      </View>
      {listing.description !== '' && (
        <Section title={t('market.description')}>
          <Typography selectable>{listing.description}</Typography>
        </Section>
      )}
      {!isSeller && (
        <Notice
          tone="warning"
          icon="shield"
          title={t('market.paymentTitle')}
          message={t('market.paymentMessage')}
          style={styles.payment}
        />
      )}
      <Section title={t('market.approximateArea')}>
        <AreaMap center={{ lat: listing.lat, lng: listing.lng }} />
      </Section>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingBottom: GUTTER },
  heading: { gap: 2, paddingHorizontal: GUTTER, paddingTop: SPACE.x4, paddingBottom: SPACE.x2 },
  eyebrowRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.x1,
  },
  caption: { marginBottom: SPACE.x2 },
  seller: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.divider },
  // The map takes no gestures, so that a drag over it scrolls the page.
  map: { height: 150, borderRadius: CORNER.control, pointerEvents: 'none' },
  payment: { marginHorizontal: GUTTER, marginTop: SPACE.x6 },
}));
