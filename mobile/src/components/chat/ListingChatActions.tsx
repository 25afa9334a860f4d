import type { OfferTerms, ThreadListing } from '@kelok/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { useOpenListingThreadMutation } from '@/hooks/queries/useOffers';
import { useErrorToast } from '@/hooks/useErrorText';
import { SPACE } from '@/theme/metrics';

import { OfferSheet } from './OfferSheet';

interface ListingChatActionsProps {
  listing: Pick<ThreadListing, 'id' | 'priceMinor' | 'currency' | 'state'>;
}

/** A buyer's row of buttons: Chat, and Make offer while the listing is active. */
export function ListingChatActions({ listing }: ListingChatActionsProps): ReactNode {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const mutation = useOpenListingThreadMutation(listing.id);
  const [isOfferOpen, setIsOfferOpen] = useState(false);

  async function openThread(offer: OfferTerms | null): Promise<void> {
    router.push(`/messages/${await mutation.mutateAsync(offer)}`);
  }

  return (
    <View style={styles.buttons}>
      <ActionButton
        label={t('chat.chat')}
        icon="message-circle"
        appearance="outlined"
        isBusy={mutation.isPending && !isOfferOpen}
        onPress={() => openThread(null).catch(showError)}
        style={styles.button}
      />
      {listing.state === 'active' && (
        <ActionButton
          label={t('chat.offer.make')}
          onPress={() => setIsOfferOpen(true)}
          style={styles.button}
        />
      )}
      {isOfferOpen && (
        <OfferSheet listing={listing} onSubmit={openThread} onClose={() => setIsOfferOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.x2 },
  button: { flexGrow: 1, paddingHorizontal: SPACE.x3 },
});
