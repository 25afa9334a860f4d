import type { Message } from '@kelok/core';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReportSheet } from '@/components/reports/ReportSheet';
import { RiderAvatar } from '@/components/riders/RiderAvatar';
import { Badge } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useAccountRuntime } from '@/hooks/useAccount';
import { openRiderProfile } from '@/lib/riders/openRiderProfile';
import { SPACE } from '@/theme/metrics';

import { MessageBubble } from './MessageBubble';
import { MessageDetailsSheet } from './MessageDetailsSheet';
import { OfferAnswerButtons } from './OfferAnswerButtons';
import { OfferCard } from './OfferCard';

interface MessageRowProps {
  message: Message;
  showsSender: boolean;
  canAnswerOffers: boolean;
}

export const MessageRow = memo(function MessageRow({
  message,
  showsSender,
  canAnswerOffers,
}: MessageRowProps): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'details' | 'report' | null>(null);
  const { id, sender, body, offer } = message;
  const isOwn = sender.id === useAccountRuntime().accountId;
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View style={styles.row}>
      {showsSender && (
        <Touchable
          label={sender.username}
          hitSlop={SPACE.x2}
          onPress={() => openRiderProfile(sender.id)}
          style={styles.sender}
        >
          <RiderAvatar rider={sender} size={24} />
          <Typography variant="captionStrong" numberOfLines={1} style={styles.senderName}>
            {sender.username}
          </Typography>
        </Touchable>
      )}
      {offer ? (
        <OfferCard offer={offer} isOwn={isOwn}>
          {!isOwn && (
            <OfferAnswerButtons message={message} offer={offer} canAnswer={canAnswerOffers} />
          )}
        </OfferCard>
      ) : (
        <MessageBubble
          senderName={sender.username}
          isOwn={isOwn}
          body={body}
          photo={message.photoUrl}
          onOpenDetails={() => setOpenSheet('details')}
        />
      )}
      {message.hidden && (
        <View style={styles.reviewBadge}>
          <Badge icon="eye-off" tone="warning" label={t('chat.underReview')} />
        </View>
      )}
      {openSheet === 'details' && (
        <MessageDetailsSheet
          senderName={sender.username}
          body={body}
          timestamp={message.sentAt}
          onReport={isOwn ? undefined : () => setOpenSheet('report')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'report' && (
        <ReportSheet targetType="message" targetId={id} onClose={closeSheet} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACE.x1, paddingTop: SPACE.x1 },
  sender: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.x2,
    minHeight: 28,
  },
  senderName: { flexShrink: 1 },
  reviewBadge: { alignSelf: 'flex-end' },
});
