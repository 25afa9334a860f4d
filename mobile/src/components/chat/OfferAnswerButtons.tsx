import type { Message, Offer } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OutboxFailureNotice } from '@/components/outbox/OutboxFailureNotice';
import { AnswerButtons } from '@/components/ui/AnswerButtons';
import { Notice } from '@/components/ui/Notice';
import { useFirstOutboxEntry } from '@/hooks/useOutboxEntries';
import { useOutboxMutation } from '@/hooks/useOutboxMutation';
import { answerOfferOperation } from '@/lib/chat/chatOperations';

interface OfferAnswerButtonsProps {
  message: Message;
  offer: Offer;
  /** The listing is active, and nothing restricts sending. */
  canAnswer: boolean;
}

/** An answer shows as unsent until the server has it, because a rival offer can still win. */
export function OfferAnswerButtons({
  message,
  offer,
  canAnswer,
}: OfferAnswerButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { id: messageId, threadId } = message;
  const mutation = useOutboxMutation(answerOfferOperation, messageId);
  const entry = useFirstOutboxEntry(messageId);
  const answerEntry = entry?.type === answerOfferOperation.type ? entry : undefined;

  if (answerEntry?.failure) return <OutboxFailureNotice entry={answerEntry} />;
  if (offer.state !== 'pending' || !canAnswer) return null;
  if (answerEntry || mutation.isPending)
    return <Notice tone="neutral" icon="clock" message={t('chat.offer.sendingAnswer')} />;
  return (
    <AnswerButtons
      acceptLabel={t('common.accept')}
      size="regular"
      onAnswer={(isAccepted) =>
        mutation.mutate({ threadId, messageId, state: isAccepted ? 'accepted' : 'declined' })
      }
    />
  );
}
