import type { Thread } from '@kelok/core';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { useAccount } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useAppRuntime';
import { useFormatter } from '@/hooks/useFormatter';
import { useMessageDraft } from '@/hooks/useMessageDraft';
import { useFirstOutboxEntry } from '@/hooks/useOutboxEntries';
import type { ColorRole } from '@/theme/colors';

interface ThreadPreview {
  text: string;
  color: ColorRole;
  icon?: IconName;
}

/** The last line of a thread's row: what is unsent, or else the newest message. */
export function useThreadPreview({ id, kind, lastMessage, unreadCount }: Thread): ThreadPreview {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const account = useAccount();
  const isOnline = useIsOnline();
  const unsentEntry = useFirstOutboxEntry(id);
  const draftText = useMessageDraft(id).body.trim();
  const color = unreadCount > 0 ? 'text' : 'textSubtle';

  if (unsentEntry?.failure)
    return { text: t('common.notSent'), color: 'statusError', icon: 'alert-circle' };
  if (unsentEntry)
    return { text: t(`chat.status.${isOnline ? 'sending' : 'waiting'}`), color, icon: 'clock' };
  if (draftText && unreadCount === 0)
    return { text: t('chat.draft', { text: draftText }), color: 'accent', icon: 'edit-2' };
  if (!lastMessage) return { text: t('chat.noMessages'), color };

  const { sender, body, photoUrl, offer } = lastMessage;
  if (offer) {
    const amount = formatter.formatPrice(offer.amountMinor, offer.currency);
    return { text: `${amount} · ${t(`chat.offer.states.${offer.state}`)}`, color, icon: 'tag' };
  }
  const text = body.replace(/\s+/g, ' ') || t('chat.photo');
  const icon = photoUrl ? 'image' : undefined;
  if (sender.id === account.id) return { text: t('chat.ownPreview', { text }), color, icon };
  return { text: kind === 'group' ? `${sender.username}: ${text}` : text, color, icon };
}
