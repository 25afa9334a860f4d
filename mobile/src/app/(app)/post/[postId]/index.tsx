import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { PostDetail } from '@/components/feed/PostDetail';
import { PostSkeleton } from '@/components/feed/PostSkeleton';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { usePost } from '@/hooks/queries/usePosts';

export default function PostScreen(): ReactNode {
  const { t } = useTranslation();
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const { post, query } = usePost(postId);
  return (
    <Page>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <PageHeader eyebrow={t('common.tabs.feed')} title={t('feed.post.title')} />
        <OfflineNotice />
        {post ? (
          <PostDetail post={post} postQuery={query} />
        ) : (
          <QueryFallback query={query} skeleton={<PostSkeleton />} />
        )}
      </KeyboardAvoidingView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
