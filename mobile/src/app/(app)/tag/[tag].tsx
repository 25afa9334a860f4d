import { normalizeTag } from '@kelok/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PostList } from '@/components/feed/PostList';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useTagPosts } from '@/hooks/queries/usePostLists';

export default function TagScreen(): ReactNode {
  const { t } = useTranslation();
  const tag = normalizeTag(useLocalSearchParams<{ tag: string }>().tag);
  const list = useTagPosts(tag);
  const emptyState = (
    <StatusMessage
      icon="hash"
      title={t('feed.tag.emptyTitle')}
      message={t('feed.tag.emptyMessage')}
      action={{ label: t('feed.composer.title'), onPress: () => router.push('/compose') }}
    />
  );
  return (
    <Page>
      <PageHeader eyebrow={t('feed.tag.eyebrow')} title={`#${tag}`} />
      <OfflineNotice />
      <PostList {...list} emptyState={emptyState} />
    </Page>
  );
}
