import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ModerationLists } from '@/components/moderation/ModerationLists';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { useAccount } from '@/hooks/useAccount';

export default function ModerationScreen(): ReactNode {
  const { t } = useTranslation();
  if (useAccount().role !== 'moderator') return <Redirect href="/" />;
  return (
    <Page>
      <PageHeader eyebrow={t('moderation.eyebrow')} title={t('moderation.title')} />
      <OfflineNotice />
      <ModerationLists />
    </Page>
  );
}
