import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { THREAD_PICTURE_SIZE, ThreadRow } from '@/components/chat/ThreadRow';
import { TabPage } from '@/components/shell/TabPage';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/FloatingButton';
import { PagedList } from '@/components/ui/PagedList';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useThreadList } from '@/hooks/queries/useThreads';

export default function MessagesScreen(): ReactNode {
  const { t } = useTranslation();
  const { threads, query } = useThreadList();

  return (
    <TabPage eyebrow={t('chat.eyebrow')} title={t('common.tabs.messages')}>
      <PagedList
        items={threads}
        query={query}
        renderItem={({ item }) => <ThreadRow thread={item} />}
        skeleton={<SkeletonRows isRound pictureSize={THREAD_PICTURE_SIZE} />}
        emptyState={
          <StatusMessage
            icon="message-circle"
            title={t('chat.noMessages')}
            message={t('chat.emptyList')}
          />
        }
        contentContainerStyle={styles.list}
      />
      <FloatingButton
        icon="edit"
        label={t('chat.newMessage')}
        onPress={() => router.push('/messages/new')}
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
