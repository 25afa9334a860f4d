import type { Offer, OfferTerms } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/hooks/useFormatter';
import { CORNER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

const STATE_TONES = { pending: 'info', accepted: 'success', declined: 'neutral' } as const;
const MAX_LARGE_AMOUNT_LENGTH = 13;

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
        <Typography
          variant={amount.length > MAX_LARGE_AMOUNT_LENGTH ? 'heading' : 'title'}
          color={state === 'declined' ? 'textSubtle' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {amount}
        </Typography>
        {state === 'accepted' && (
          <Typography variant="caption" color="textSubtle">
            {t('chat.offer.nextStep')}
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
    maxWidth: '92%',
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
