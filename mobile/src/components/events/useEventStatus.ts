import type { EventSummary } from '@kelok/core';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/Notice';
import { useFirstOutboxEntry } from '@/hooks/useOutboxEntries';

interface EventStatus {
  label: string;
  tone: Tone;
  icon: IconName;
}

/** Returns what most needs saying about `event`; null for a planned one that the rider has not joined. */
export function useEventStatus({ id, state, isParticipant }: EventSummary): EventStatus | null {
  const { t } = useTranslation();
  const entry = useFirstOutboxEntry(id);
  if (entry?.failure) return { label: t('common.notSent'), tone: 'error', icon: 'alert-circle' };
  if (entry) return { label: t('events.status.unsent'), tone: 'neutral', icon: 'upload-cloud' };
  if (state === 'live') return { label: t('events.status.live'), tone: 'highlight', icon: 'radio' };
  if (state === 'ended') return { label: t('events.status.ended'), tone: 'neutral', icon: 'flag' };
  if (state === 'cancelled')
    return { label: t('events.status.cancelled'), tone: 'warning', icon: 'x-circle' };
  return isParticipant ? { label: t('events.status.going'), tone: 'success', icon: 'check' } : null;
}
