import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useGarageMutation } from '@/hooks/queries/useGarage';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { GarageChange } from '@/lib/garage/garageChanges';
import { navigateBack } from '@/lib/navigateBack';
import { requestConfirmation } from '@/store/confirmationStore';

interface GarageForm {
  mutation: UseMutationResult<void, Error, GarageChange[]>;
  /** Queues the changes and closes the screen. */
  submitChanges: (changes: GarageChange[]) => void;
  confirmDeletion: (title: string, change: GarageChange) => Promise<void>;
}

export function useGarageForm(motorcycleId: string, isDirty: boolean): GarageForm {
  const { t } = useTranslation();
  const mutation = useGarageMutation(motorcycleId);
  const releaseGuard = useDiscardGuard(isDirty);

  function submitChanges(changes: GarageChange[]): void {
    mutation.mutate(changes, {
      onSuccess() {
        releaseGuard();
        navigateBack();
      },
    });
  }

  async function confirmDeletion(title: string, change: GarageChange): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title,
      message: t('garage.cannotUndo'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) submitChanges([change]);
  }

  return { mutation, submitChanges, confirmDeletion };
}
