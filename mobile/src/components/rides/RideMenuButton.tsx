import type { Ride } from '@kelok/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useDeleteRideMutation } from '@/hooks/queries/useRides';
import { useErrorToast } from '@/hooks/useErrorText';
import { navigateBack } from '@/lib/navigateBack';
import { requestConfirmation } from '@/store/confirmationStore';

export function RideMenuButton({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const deletion = useDeleteRideMutation(ride.id);
  const [isOpen, setIsOpen] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('rides.deleteTitle'),
      message: t('rides.deleteMessage', { title: ride.title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deletion.mutateAsync().then(navigateBack, showError);
  }

  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('common.moreActions')}
        appearance="floating"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={ride.title}
          onClose={() => setIsOpen(false)}
          items={[
            {
              icon: 'edit-2',
              label: t('rides.edit'),
              onPress: () => router.push(`/ride/${ride.id}/edit`),
            },
            {
              icon: 'trash-2',
              label: t('rides.delete'),
              isDestructive: true,
              onPress: confirmDeletion,
            },
          ]}
        />
      )}
    </>
  );
}
