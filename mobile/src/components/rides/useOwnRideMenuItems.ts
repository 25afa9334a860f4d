import type { Ride } from '@kelok/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ListRowProps } from '@/components/ui/ListRow';
import { useDeleteRideMutation } from '@/hooks/queries/useRides';
import { useServices } from '@/hooks/useAppRuntime';
import { useErrorToast } from '@/hooks/useErrorText';
import { navigateBack } from '@/lib/navigateBack';
import { createGpxFile } from '@/lib/rides/createGpxFile';
import { requestConfirmation } from '@/store/confirmationStore';

export function useOwnRideMenuItems(ride: Ride): ListRowProps[] {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const showError = useErrorToast();
  const deletion = useDeleteRideMutation(ride.id);

  async function confirmExport(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('rides.export.title'),
      message: t('rides.export.message'),
      confirmLabel: t('rides.export.confirm'),
    });
    if (!isConfirmed) return;
    await shareSheet.shareFile(createGpxFile(ride.title, ride, ride.startedAt)).catch(showError);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('rides.deleteTitle'),
      message: t('rides.deleteMessage', { title: ride.title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deletion.mutateAsync().then(navigateBack, showError);
  }

  const exportItem: ListRowProps = {
    icon: 'download',
    label: t('rides.export.action'),
    description: t('rides.export.description'),
    onPress: confirmExport,
  };
  return [
    { icon: 'edit-2', label: t('rides.edit'), onPress: () => router.push(`/ride/${ride.id}/edit`) },
    ...(ride.polyline === '' ? [] : [exportItem]),
    { icon: 'trash-2', label: t('rides.delete'), isDestructive: true, onPress: confirmDeletion },
  ];
}
