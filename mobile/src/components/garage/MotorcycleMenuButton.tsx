import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/ui/MenuButton';
import { useGarageMutation } from '@/hooks/queries/useGarage';
import { useErrorToast } from '@/hooks/useErrorText';
import { formatMotorcycleName, type GarageMotorcycle } from '@/lib/garage/garageChanges';
import { navigateBack } from '@/lib/navigateBack';
import { requestConfirmation } from '@/store/confirmationStore';

export function MotorcycleMenuButton({ motorcycle }: { motorcycle: GarageMotorcycle }): ReactNode {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const mutation = useGarageMutation(motorcycle.id);
  const name = formatMotorcycleName(motorcycle);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('garage.deleteTitle', { name }),
      message: t('garage.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await mutation.mutateAsync([{ type: 'delete' }]).then(navigateBack, showError);
  }

  return (
    <MenuButton
      title={name}
      items={[
        {
          icon: 'edit-2',
          label: t('garage.edit'),
          onPress: () => router.push(`/garage/${motorcycle.id}/edit`),
        },
        {
          icon: 'tag',
          label: t('garage.sell'),
          onPress: () => router.push(`/garage/${motorcycle.id}/sell`),
        },
        {
          icon: 'trash-2',
          label: t('garage.delete'),
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
