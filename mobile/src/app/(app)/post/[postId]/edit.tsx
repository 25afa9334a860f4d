import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PostEditor } from '@/components/feed/PostEditor';
import { FormPage } from '@/components/ui/FormPage';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Skeleton } from '@/components/ui/Skeleton';
import { usePost } from '@/hooks/queries/usePosts';
import { useAccount } from '@/hooks/useAccount';

export default function EditPostScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const { post, query } = usePost(postId);
  if (post?.author.id === account.id) return <PostEditor post={post} />;
  if (post) return <Redirect href={`/post/${postId}`} />;
  return (
    <FormPage eyebrow={t('common.tabs.feed')} title={t('feed.post.edit')}>
      <QueryFallback query={query} skeleton={<Skeleton height={320} />} />
    </FormPage>
  );
}
