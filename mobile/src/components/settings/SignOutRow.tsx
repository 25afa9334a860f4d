import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useRecorderStatus } from '@/hooks/useActiveRide';
import { useAppRuntime, useIsOnline } from '@/hooks/useAppRuntime';
import { useErrorToast } from '@/hooks/useErrorText';
import { useOutboxEntries } from '@/hooks/useOutboxEntries';
import { requestConfirmation } from '@/store/confirmationStore';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { session } = useAppRuntime();
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const hasUnsavedRide = useRecorderStatus() !== 'idle';
  const unsentCount = useOutboxEntries().length;

  async function confirmSignOut(): Promise<void> {
    const warnings = [
      ...(hasUnsavedRide ? [t('settings.signOutUnsavedRide')] : []),
      ...(unsentCount > 0 ? [t('settings.signOutUnsent', { count: unsentCount })] : []),
      ...(isOnline ? [] : [t('settings.signOutOffline')]),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOutTitle'),
      message: warnings.join(' ') || t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      isDestructive: warnings.length > 0,
    });
    if (isConfirmed) await session.signOut().catch(showError);
  }

  return (
    <ListRow
      icon="log-out"
      label={t('settings.signOut')}
      trailingIcon={null}
      onPress={confirmSignOut}
    />
  );
}
