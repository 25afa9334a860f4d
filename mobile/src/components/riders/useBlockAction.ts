import type { RiderSummary } from '@kelok/core';
import { useTranslation } from 'react-i18next';

import type { ListRowProps } from '@/components/ui/ListRow';
import { useRelationshipMutation } from '@/hooks/queries/useRelationships';
import { logError } from '@/lib/logError';
import { setBlockedOperation } from '@/lib/riders/relationshipOperations';
import { requestConfirmation } from '@/store/confirmationStore';
import { showToast } from '@/store/toastStore';

/** Returns the Block item of a `MenuSheet`. It asks for confirmation, then calls `onBlocked`. */
export function useBlockAction(
  { id, username, avatarUrl }: RiderSummary,
  onBlocked?: () => void,
): ListRowProps {
  const { t } = useTranslation();
  const mutation = useRelationshipMutation(setBlockedOperation);

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('riders.blockTitle', { username }),
      message: t('riders.blockMessage'),
      confirmLabel: t('riders.block'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // The callbacks of mutate() would not run, because the menu has been unmounted by now.
    await mutation.mutateAsync({ userId: id, isBlocked: true, rider: { id, username, avatarUrl } });
    showToast(t('riders.blockedToast', { username }));
    onBlocked?.();
  }

  return {
    icon: 'slash',
    label: t('riders.blockRider', { username }),
    isDestructive: true,
    onPress: () =>
      confirmBlock().catch((error: unknown) => logError(`cannot queue the block of ${id}`, error)),
  };
}
