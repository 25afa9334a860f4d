import { postEndpoints, type Post } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/hooks/useAppRuntime';
import { useErrorToast } from '@/hooks/useErrorText';

/** Renders nothing for a post that other members could not open. */
export function SharePostButton({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const { http, shareSheet } = useServices();
  const showError = useErrorToast();
  if (post.hidden || post.group?.visibility === 'private') return null;

  function sharePost(): void {
    const title = t('feed.post.by', { username: post.author.username });
    const url = `${http.baseURL}${postEndpoints.openPage.path.replace(':postId', post.id)}`;
    shareSheet.shareText(`${title} · Kelok\n${url}`).catch(showError);
  }

  return <IconButton icon="share" label={t('feed.post.share')} onPress={sharePost} />;
}
