import type { MapRegion } from '@kelok/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { MenuButton } from '@/components/ui/MenuButton';
import { useAccountRuntime } from '@/hooks/useAccount';
import { useErrorToast } from '@/hooks/useErrorText';
import { requestConfirmation } from '@/store/confirmationStore';
import { showToast } from '@/store/toastStore';
import { TARGET_SIZE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

export function RegionMenuButton({ region }: { region: MapRegion }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { offlineMaps } = useAccountRuntime();
  const showError = useErrorToast();
  const { id, name } = region;
  const verification = useMutation({
    mutationFn: () => offlineMaps.verifyRegion(region),
    onSuccess: (isIntact) => isIntact && showToast(t('maps.intact', { name })),
    onError: showError,
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('maps.deleteTitle', { name }),
      message: t('maps.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await offlineMaps.deleteRegion(id);
  }

  if (verification.isPending) {
    return (
      <ActivityIndicator
        aria-label={t('maps.statuses.verifying')}
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  return (
    <MenuButton
      label={t('maps.actions.more', { name })}
      title={name}
      items={[
        { icon: 'check-circle', label: t('maps.verify'), onPress: () => verification.mutate() },
        {
          icon: 'trash-2',
          label: t('maps.delete'),
          isDestructive: true,
          onPress: () => void confirmDeletion().catch(showError),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: TARGET_SIZE.finger },
});
