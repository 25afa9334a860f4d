import type { Message, Offer } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OutboxFailureNotice } from '@/components/outbox/OutboxFailureNotice';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { useAnswerOfferMutation } from '@/hooks/queries/useOffers';
import { useFirstOutboxEntry } from '@/hooks/useOutboxEntries';
import { answerOfferOperation } from '@/lib/chat/chatOperations';
import { SPACE } from '@/theme/metrics';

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
  const mutation = useAnswerOfferMutation(message);
  const entry = useFirstOutboxEntry(message.id);
  const answerEntry = entry?.type === answerOfferOperation.type ? entry : undefined;

  if (answerEntry?.failure) return <OutboxFailureNotice entry={answerEntry} />;
  if (offer.state !== 'pending' || !canAnswer) return null;
  if (answerEntry || mutation.isPending)
    return <Notice tone="neutral" icon="clock" message={t('chat.offer.sendingAnswer')} />;
  return (
    <View style={styles.buttons}>
      <ActionButton
        label={t('common.decline')}
        appearance="outlined"
        onPress={() => mutation.mutate('declined')}
        style={styles.button}
      />
      <ActionButton
        label={t('common.accept')}
        onPress={() => mutation.mutate('accepted')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACE.x2 },
  button: { flex: 1, paddingHorizontal: SPACE.x1 },
});
