import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useAccountRuntime } from '@/hooks/useAccount';
import { useRecorderStatus } from '@/hooks/useActiveRide';
import { useAppRuntime, useIsOnline } from '@/hooks/useAppRuntime';
import { useErrorToast } from '@/hooks/useErrorText';
import { useOutboxEntries } from '@/hooks/useOutboxEntries';
import { endSafetyActivity, hasSafetyActivity } from '@/lib/safety/safetyActivity';
import { requestConfirmation } from '@/store/confirmationStore';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { session } = useAppRuntime();
  const isOnline = useIsOnline();
  const accountRuntime = useAccountRuntime();
  const showError = useErrorToast();
  const hasUnsavedRide = useRecorderStatus() !== 'idle';
  const unsentCount = useOutboxEntries().length;
  // A signed-out phone could no longer stop the server from alarming the contacts.
  const safetyEnd = useMutation({ mutationFn: () => endSafetyActivity(accountRuntime) });

  async function confirmSafetyEnd(): Promise<boolean> {
    if (!hasSafetyActivity(accountRuntime) || (await safetyEnd.mutateAsync())) return true;
    // A server that stays unreachable must not keep a rider signed in on a borrowed phone.
    return requestConfirmation({
      title: t('safety.signOut.unconfirmedTitle'),
      message: t('safety.signOut.unconfirmed'),
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
    });
  }

  async function confirmSignOut(): Promise<void> {
    const warnings = [
      ...(hasSafetyActivity(accountRuntime) ? [t('safety.signOut.warning')] : []),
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
    if (isConfirmed && (await confirmSafetyEnd())) await session.signOut().catch(showError);
  }

  return (
    <ListRow
      icon="log-out"
      label={t('settings.signOut')}
      description={safetyEnd.isPending ? t('safety.signOut.ending') : undefined}
      trailingIcon={null}
      onPress={confirmSignOut}
    />
  );
}
