import type { SettableListingState } from '@kelok/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { useListingMutation } from '@/hooks/queries/useListings';
import { useReleaseReservationMutation } from '@/hooks/queries/useOffers';
import { useErrorToast } from '@/hooks/useErrorText';
import { setListingStateOperation } from '@/lib/market/listingOperations';
import { requestConfirmation } from '@/store/confirmationStore';

interface SellerAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function useSellerActions({
  id: listingId,
}: {
  id: string;
}): Record<'edit' | 'markSold' | 'remove' | 'relist' | 'release', SellerAction> {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const mutation = useListingMutation(setListingStateOperation);
  const release = useReleaseReservationMutation(listingId);

  function setState(state: SettableListingState): void {
    mutation.mutate({ listingId, state }, { onError: showError });
  }

  async function confirmClosing(state: 'sold' | 'removed'): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`market.close.${state}.title`),
      message: t('market.close.message'),
      confirmLabel: t(`market.close.${state}.action`),
      isDestructive: state === 'removed',
    });
    if (isConfirmed) setState(state);
  }

  async function confirmRelease(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('market.release.title'),
      message: t('market.release.message'),
      confirmLabel: t('market.release.action'),
    });
    if (isConfirmed) release.mutate();
  }

  return {
    release: { icon: 'unlock', label: t('market.release.action'), onPress: confirmRelease },
    edit: {
      icon: 'edit-2',
      label: t('market.edit'),
      onPress: () => router.push(`/market/${listingId}/edit`),
    },
    markSold: {
      icon: 'check',
      label: t('market.close.sold.action'),
      onPress: () => confirmClosing('sold'),
    },
    remove: {
      icon: 'trash-2',
      label: t('market.close.removed.action'),
      onPress: () => confirmClosing('removed'),
    },
    relist: { icon: 'refresh-cw', label: t('market.relist'), onPress: () => setState('active') },
  };
}
