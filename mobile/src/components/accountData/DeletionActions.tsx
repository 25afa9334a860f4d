import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { useDeleteAccountMutation } from '@/hooks/queries/useSecurity';
import { useAccount } from '@/hooks/useAccount';
import { requestConfirmation } from '@/store/confirmationStore';
import { GUTTER, SPACE } from '@/theme/metrics';

export function DeletionActions(): ReactNode {
  const { t } = useTranslation();
  const { username, email } = useAccount();
  const deletion = useDeleteAccountMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage', { name: username ? `@${username}` : email }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <View style={styles.actions}>
      {username !== null && (
        <ActionButton
          label={t('settings.deletion.downloadFirst')}
          icon="download"
          appearance="outlined"
          isDisabled={deletion.isPending}
          onPress={() => router.push('/settings/export')}
        />
      )}
      {deletion.error && <ErrorNotice error={deletion.error} />}
      <ActionButton
        label={t('settings.deletion.submit')}
        icon="trash-2"
        appearance="destructive"
        isBusy={deletion.isPending}
        onPress={confirmDeletion}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACE.x3, paddingHorizontal: GUTTER, paddingTop: SPACE.x6 },
});
