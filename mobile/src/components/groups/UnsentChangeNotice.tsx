import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OutboxFailureNotice } from '@/components/outbox/OutboxFailureNotice';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/hooks/useAppRuntime';
import type { OutboxEntry } from '@/lib/outbox/outboxEntry';

export function UnsentChangeNotice({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const message = t(useIsOnline() ? 'outbox.sending' : 'groups.waitingForSignal');
  if (entry.failure) return <OutboxFailureNotice entry={entry} />;
  return <Notice tone="neutral" icon="upload-cloud" message={message} />;
}
