import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { useNotificationAccess } from '@/hooks/useNotificationAccess';

/** Renders nothing while notifications are allowed. */
export function LockScreenNotice({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const { access, requestAccess } = useNotificationAccess();
  const isDenied = access === 'denied';
  if (!isDenied && access !== 'undetermined') return null;
  return (
    <Notice tone="warning" icon="bell-off" message={message}>
      <ActionButton
        label={t(isDenied ? 'common.openSettings' : 'safety.allowNotifications')}
        appearance="link"
        size="compact"
        onPress={requestAccess}
      />
    </Notice>
  );
}
