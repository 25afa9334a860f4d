import type { Conversation } from '@kelok/core';
import { memo, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { useOlderMessagesMutation, useUnsentMessages } from '@/hooks/queries/useConversation';
import { useAccountRuntime } from '@/hooks/useAccount';
import { useDayLabel } from '@/hooks/useDayLabel';
import { buildTimeline, type TimelineRow } from '@/lib/chat/buildTimeline';
import { GUTTER, SPACE } from '@/theme/metrics';

import { EmptyThread } from './EmptyThread';
import { MessageRow } from './MessageRow';
import { MessageTime } from './MessageTime';
import { UnsentMessageRow } from './UnsentMessageRow';

/** Within this distance of the newest message, the list follows new ones. */
const FOLLOW_DISTANCE = 120;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };

const DaySeparator = memo(function DaySeparator({ timestamp }: { timestamp: string }): ReactNode {
  return (
    <Typography variant="label" color="textSubtle" align="center" role="heading" style={styles.day}>
      {useDayLabel(timestamp)}
    </Typography>
  );
});

export function MessageList({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const { accountId } = useAccountRuntime();
  const { thread, nextCursor, sendRestriction } = conversation;
  const unsentEntries = useUnsentMessages(thread.id);
  const olderMessages = useOlderMessagesMutation(thread.id);
  const listRef = useRef<FlatList<TimelineRow>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const animated = !useReducedMotion();
  const rows = buildTimeline(conversation, unsentEntries, accountId);
  const canAnswerOffers = thread.listing?.state === 'active' && !sendRestriction;

  const newestUnsentId = unsentEntries.at(-1)?.payload.id;
  useEffect(() => {
    if (newestUnsentId) listRef.current?.scrollToOffset({ offset: 0, animated });
  }, [newestUnsentId, animated]);

  function loadOlderMessages(): void {
    if (nextCursor && !olderMessages.isPending) olderMessages.mutate();
  }

  function renderRow({ item: row }: { item: TimelineRow }): ReactElement {
    switch (row.type) {
      case 'day':
        return <DaySeparator timestamp={row.timestamp} />;
      case 'message':
        return (
          <MessageRow
            message={row.message}
            showsSender={row.showsSender}
            canAnswerOffers={canAnswerOffers}
          />
        );
      case 'time':
        return <MessageTime timestamp={row.timestamp} isOwn={row.isOwn} isRead={row.isRead} />;
      case 'unsent':
        return <UnsentMessageRow entry={row.entry} />;
    }
  }

  if (rows.length === 0) return <EmptyThread conversation={conversation} />;
  return (
    <View style={styles.container}>
      {/* FlashList 2.0 cannot invert, and inversion keeps the newest message above the keyboard. */}
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        renderItem={renderRow}
        initialNumToRender={24}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)
        }
        onEndReached={olderMessages.isError ? null : loadOlderMessages}
        contentContainerStyle={styles.content}
        ListFooterComponent={
          nextCursor ? (
            <ActionButton
              label={t(olderMessages.isError ? 'chat.retryOlder' : 'chat.loadOlder')}
              appearance="link"
              isBusy={olderMessages.isPending}
              onPress={loadOlderMessages}
            />
          ) : null
        }
      />
      {isScrolledBack && (
        <View style={styles.jumpButton}>
          <IconButton
            icon="arrow-down"
            appearance="floating"
            label={t('chat.jumpToNewest')}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // The list is inverted, so `flex-end` starts a short conversation at the top.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.x1,
  },
  day: { paddingTop: SPACE.x3, paddingBottom: SPACE.x1 },
  jumpButton: { position: 'absolute', right: SPACE.x3, bottom: SPACE.x3 },
});
