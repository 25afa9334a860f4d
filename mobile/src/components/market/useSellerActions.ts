import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { useOutboxMutation } from '@/hooks/useOutboxMutation';
import { releaseReservationOperation } from '@/lib/chat/chatOperations';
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
  const { mutate: setState } = useOutboxMutation(setListingStateOperation, listingId);
  const { mutate: releaseReservation } = useOutboxMutation(releaseReservationOperation, listingId);

  async function confirmClosing(state: 'sold' | 'removed'): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`market.close.${state}.title`),
      message: t('market.close.message'),
      confirmLabel: t(`market.close.${state}.action`),
      isDestructive: state === 'removed',
    });
    if (isConfirmed) setState({ listingId, state });
  }

  async function confirmRelease(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('market.release.title'),
      message: t('market.release.message'),
      confirmLabel: t('market.release.action'),
    });
    if (isConfirmed) releaseReservation({ listingId });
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
    relist: {
      icon: 'refresh-cw',
      label: t('market.relist'),
      onPress: () => setState({ listingId, state: 'active' }),
    },
  };
}
