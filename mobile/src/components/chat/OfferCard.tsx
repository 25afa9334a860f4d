import type { Offer, OfferTerms } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { PriceText } from '@/components/ui/PriceText';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/hooks/useFormatter';
import { CORNER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

const STATE_TONES = {
  pending: 'info',
  accepted: 'success',
  declined: 'neutral',
  released: 'neutral',
  closed: 'neutral',
} as const;

interface OfferCardProps {
  /** An offer that is still in the outbox has no state. */
  offer: OfferTerms & Partial<Offer>;
  isOwn: boolean;
  children?: ReactNode;
}

export function OfferCard({ offer, isOwn, children }: OfferCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { state } = offer;
  const hasEnded = state && STATE_TONES[state] === 'neutral';
  const hasNote = state === 'accepted' || state === 'released' || state === 'closed';
  const amount = useFormatter().formatPrice(offer.amountMinor, offer.currency);
  return (
    <View
      style={[styles.card, isOwn && styles.ownCard, state === 'accepted' && styles.acceptedCard]}
    >
      <View accessible>
        <View style={styles.heading}>
          <Typography variant="eyebrow" color="accent">
            {t(isOwn ? 'chat.offer.ownTitle' : 'chat.offer.title')}
          </Typography>
          {state && <Badge label={t(`chat.offer.states.${state}`)} tone={STATE_TONES[state]} />}
        </View>
        <PriceText variant="title" price={amount} color={hasEnded ? 'textSubtle' : 'text'} />
        {hasNote && (
          <Typography variant="caption" color="textSubtle">
            {t(`chat.offer.notes.${state}`)}
          </Typography>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    width: 286,
    maxWidth: '96%',
    gap: SPACE.x2,
    padding: SPACE.x4,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: CORNER.card,
    backgroundColor: colors.card,
  },
  ownCard: { alignSelf: 'flex-end' },
  acceptedCard: { borderColor: colors.statusOk },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.x2,
  },
}));
