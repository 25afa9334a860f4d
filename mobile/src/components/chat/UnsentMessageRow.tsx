import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OutboxFailureNotice } from '@/components/outbox/OutboxFailureNotice';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { useIsOnline } from '@/hooks/useAppRuntime';
import { useFirstOutboxEntry } from '@/hooks/useOutboxEntries';
import { useOwnRiderSummary } from '@/hooks/useOwnRiderSummary';
import type { OutgoingMessage } from '@/lib/chat/chatOperations';
import type { OutboxEntry } from '@/lib/outbox/outboxEntry';
import { SPACE } from '@/theme/metrics';

import { MessageBubble } from './MessageBubble';
import { MessageDetailsSheet } from './MessageDetailsSheet';
import { OfferCard } from './OfferCard';

export const UnsentMessageRow = memo(function UnsentMessageRow({
  entry,
}: {
  entry: OutboxEntry<OutgoingMessage>;
}): ReactNode {
  const { t } = useTranslation();
  const { username } = useOwnRiderSummary();
  const [isDetailsOpen, setIsDetailsOpen] = useState(false);
  const { threadId, body, photo, offer, writtenAt } = entry.payload;
  const isBehindRefusal = Boolean(useFirstOutboxEntry(threadId)?.failure);
  const isWaiting = !useIsOnline() || isBehindRefusal;

  return (
    <View style={styles.row}>
      {offer ? (
        <OfferCard isOwn offer={offer} />
      ) : (
        <MessageBubble
          isOwn
          senderName={username}
          body={body}
          photo={photo}
          isSending={!isWaiting}
          onOpenDetails={() => setIsDetailsOpen(true)}
        />
      )}
      {entry.failure ? (
        <OutboxFailureNotice entry={entry} />
      ) : (
        <View style={styles.status}>
          <Typography variant="caption" color="textSubtle">
            {t(isWaiting ? 'chat.status.waiting' : 'chat.status.sending')}
          </Typography>
          <Icon name="clock" size={13} color="textSubtle" />
        </View>
      )}
      {isDetailsOpen && (
        <MessageDetailsSheet
          senderName={username}
          body={body}
          timestamp={writtenAt}
          onClose={() => setIsDetailsOpen(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACE.x1, paddingVertical: SPACE.x1 },
  status: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: SPACE.x1 },
});
