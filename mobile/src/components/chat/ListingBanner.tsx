import type { ThreadListing } from '@kelok/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListingStatusBadge } from '@/components/market/ListingStatusBadge';
import { PhotoImage } from '@/components/media/PhotoImage';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/hooks/useFormatter';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

/** What a listing thread is about. Null stands for a listing that is no longer visible. */
export function ListingBanner({ listing }: { listing: ThreadListing | null }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  if (!listing) {
    return (
      <View style={styles.banner}>
        <Icon name="tag" size={18} color="textSubtle" />
        <Typography color="textSubtle" style={styles.text}>
          {t('chat.listingUnavailable')}
        </Typography>
      </View>
    );
  }

  const { id, title, state, photoUrl } = listing;
  const price = formatter.formatPrice(listing.priceMinor, listing.currency);
  const stateLabel = state !== 'active' && t(`market.status.${state}`);
  return (
    <Touchable
      label={[title, price, stateLabel].filter(Boolean).join(', ')}
      onPress={() => router.push(`/market/${id}`)}
      style={styles.banner}
    >
      {photoUrl && <PhotoImage photo={photoUrl} style={styles.photo} />}
      <View style={styles.text}>
        <Typography numberOfLines={1}>{title}</Typography>
        <View style={styles.priceLine}>
          <Typography variant="subheading">{price}</Typography>
          {state !== 'active' && <ListingStatusBadge status={state} />}
        </View>
      </View>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x3,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.x3,
    borderBottomWidth: 2,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  photo: { width: 52, height: 52, borderRadius: CORNER.control },
  text: { flex: 1 },
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.x2,
    rowGap: 2,
  },
}));
