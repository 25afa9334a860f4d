import { parsePriceInput, type OfferTerms, type ThreadListing } from '@kelok/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PriceField } from '@/components/ui/PriceField';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/hooks/useFormatter';
import { SPACE } from '@/theme/metrics';

interface OfferSheetProps {
  listing: Pick<ThreadListing, 'priceMinor' | 'currency'>;
  /** The sheet closes when it resolves, and shows the reason when it rejects. */
  onSubmit: (offer: OfferTerms) => Promise<unknown>;
  onClose: () => void;
}

export function OfferSheet({ listing, onSubmit, onClose }: OfferSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const mutation = useMutation({
    mutationFn: (offer: OfferTerms) => onSubmit(offer),
    onSuccess: onClose,
  });
  const { priceMinor, currency } = listing;
  const amountMinor = parsePriceInput(text, currency);

  function submitOffer(): void {
    setHasSubmitted(true);
    if (amountMinor && !mutation.isPending) mutation.mutate({ amountMinor, currency });
  }

  return (
    <Sheet title={t('chat.offer.make')} onClose={onClose}>
      <View style={styles.form}>
        <PriceField
          label={t('chat.offer.ownTitle')}
          hint={t('chat.offer.askingPrice', { price: formatter.formatPrice(priceMinor, currency) })}
          error={hasSubmitted && !amountMinor ? t('chat.offer.invalidAmount') : undefined}
          currency={currency}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitOffer}
        />
        <SubmitButton label={t('chat.offer.send')} mutation={mutation} onPress={submitOffer} />
        <Typography variant="caption" color="textSubtle" align="center">
          {t('chat.offer.explanation')}
        </Typography>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.x4, paddingTop: SPACE.x2 },
});
