import type { AuthoredText } from '@kelok/core';
import { useTranslation } from 'react-i18next';

import { useAgeLabel } from '@/hooks/useAgeLabel';
import { useIsOnline } from '@/hooks/useAppRuntime';
import type { OutboxEntry } from '@/lib/outbox/outboxEntry';

/** Returns the line beside an author's name: the age of `content`, or the state of its unsent write. */
export function useContentCaption(content: AuthoredText, entry: OutboxEntry | undefined): string {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const ageLabel = useAgeLabel(content.createdAt);
  if (entry && !entry.failure) return t(isOnline ? 'feed.sending' : 'common.waitingForSignal');
  return content.isEdited ? `${ageLabel} · ${t('feed.edited')}` : ageLabel;
}
