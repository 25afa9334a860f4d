import type { Conversation } from '@kelok/core';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { useConversation, useMarkRead, useUnsentMessages } from '@/hooks/queries/useConversation';
import { useIsShortScreen } from '@/theme/useIsShortScreen';

import { ListingBanner } from './ListingBanner';
import { MessageList } from './MessageList';
import { ThreadFallback } from './ThreadFallback';
import { ThreadFooter } from './ThreadFooter';
import { ThreadHeader } from './ThreadHeader';
import { UnsentMessageRow } from './UnsentMessageRow';

function ConversationPage({ conversation }: { conversation: Conversation }): ReactNode {
  const { thread } = conversation;
  const isShort = useIsShortScreen();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  // On a short screen, the keyboard and the listing's banner would leave room for only one message.
  const showsListing = thread.kind === 'listing' && !(isShort && isKeyboardVisible);
  useMarkRead(conversation, useIsFocused());
  return (
    <Page>
      {/* It measures from its parent, so it must be a child of the page, which fills the screen. */}
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <ThreadHeader conversation={conversation} />
        {showsListing && <ListingBanner listing={thread.listing} />}
        <OfflineNotice />
        <MessageList conversation={conversation} />
        <ThreadFooter conversation={conversation} />
      </KeyboardAvoidingView>
    </Page>
  );
}

export function ThreadPage({ threadId }: { threadId: string }): ReactNode {
  const { conversation, query } = useConversation(threadId);
  const unsentEntries = useUnsentMessages(threadId);
  if (conversation) return <ConversationPage key={threadId} conversation={conversation} />;
  return (
    <ThreadFallback query={query}>
      {unsentEntries.map((entry) => (
        <UnsentMessageRow key={entry.sequence} entry={entry} />
      ))}
    </ThreadFallback>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
