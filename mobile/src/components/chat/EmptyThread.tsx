import type { Conversation } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { StatusMessage } from '@/components/ui/StatusMessage';

export function EmptyThread({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const { thread, sendRestriction } = conversation;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StatusMessage
        icon={sendRestriction ? 'lock' : 'message-circle'}
        title={t(sendRestriction ? 'chat.emptyThread.restrictedTitle' : 'chat.noMessages')}
        message={t(`chat.emptyThread.${sendRestriction ? 'restricted' : thread.kind}`)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
