import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useGarageMutation } from '@/hooks/queries/useGarage';
import { useErrorToast } from '@/hooks/useErrorText';
import { formatMotorcycleName, type GarageMotorcycle } from '@/lib/garage/garageChanges';
import { navigateBack } from '@/lib/navigateBack';
import { requestConfirmation } from '@/store/confirmationStore';

import { useGarageTexts } from './useGarageTexts';

export function MotorcycleMenuButton({ motorcycle }: { motorcycle: GarageMotorcycle }): ReactNode {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const { formatDistance } = useGarageTexts();
  const mutation = useGarageMutation(motorcycle.id);
  const [isOpen, setIsOpen] = useState(false);
  const name = formatMotorcycleName(motorcycle);

  function openListingForm(): void {
    const odometer = formatDistance(motorcycle.odometerKm);
    router.push({
      pathname: '/market/new',
      params: {
        title: `${name}, ${motorcycle.year}`,
        category: 'motorcycles',
        description: t('garage.listingDescription', { name, year: motorcycle.year, odometer }),
      },
    });
  }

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
    <>
      <IconButton
        icon="more-horizontal"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={name}
          onClose={() => setIsOpen(false)}
          items={[
            {
              icon: 'edit-2',
              label: t('garage.edit'),
              onPress: () => router.push(`/garage/${motorcycle.id}/edit`),
            },
            { icon: 'tag', label: t('garage.sell'), onPress: openListingForm },
            {
              icon: 'trash-2',
              label: t('garage.delete'),
              isDestructive: true,
              onPress: confirmDeletion,
            },
          ]}
        />
      )}
    </>
  );
}
