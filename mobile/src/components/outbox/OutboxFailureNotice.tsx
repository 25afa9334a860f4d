import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useFormatter } from '@/hooks/useFormatter';
import { translateError } from '@/i18n/translateError';
import type { OutboxEntry } from '@/lib/outbox/outboxEntry';

import { OutboxEntryActions } from './OutboxEntryActions';

/** Why the server refused `entry`, with Retry and Discard. Renders nothing unless it did. */
export function OutboxFailureNotice({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (!entry.failure) return null;
  return (
    <Notice
      tone="error"
      icon="alert-circle"
      title={t('common.notSent')}
      message={translateError(entry.failure, t, formatter)}
    >
      <OutboxEntryActions entry={entry} />
    </Notice>
  );
}
