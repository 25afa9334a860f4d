import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdatePostMutation } from '@/hooks/queries/usePosts';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { getPostContent, type ListedPost } from '@/lib/feed/pendingContent';
import type { PostDraft } from '@/lib/feed/postDraft';
import { navigateBack } from '@/lib/navigateBack';

import { PostForm } from './PostForm';

export function PostEditor({ post }: { post: ListedPost }): ReactNode {
  const { t } = useTranslation();
  const update = useUpdatePostMutation(post.id);
  const [changes, setChanges] = useState<Partial<PostDraft> | null>(null);
  const releaseGuard = useDiscardGuard(changes !== null);
  const draft = { ...getPostContent(post), ...changes };

  function closeScreen(): void {
    releaseGuard();
    navigateBack();
  }

  return (
    <PostForm
      title={t('feed.post.edit')}
      submitLabel={t('common.save')}
      draft={draft}
      onChange={(fields) => setChanges((current) => ({ ...current, ...fields }))}
      mutation={update}
      onSubmit={() => (changes ? update.mutate(draft, { onSuccess: closeScreen }) : closeScreen())}
    />
  );
}
