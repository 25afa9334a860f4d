import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PostComposer } from '@/components/feed/PostComposer';
import { GroupLoader } from '@/components/groups/GroupLoader';
import { useSuspensionEnd } from '@/hooks/queries/useOwnSanctions';

export default function GroupComposeScreen(): ReactNode {
  const { t } = useTranslation();
  if (useSuspensionEnd()) return <Redirect href="/account-status" />;
  return (
    <GroupLoader title={t('feed.composer.title')} requiredRole="member">
      {({ id, name, visibility }) => (
        <PostComposer initialFields={{ group: { id, name, visibility } }} />
      )}
    </GroupLoader>
  );
}
