import type { GroupRole } from '@kelok/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useGroup } from '@/hooks/queries/useGroups';
import type { GroupDetail } from '@/lib/groups/pendingGroups';

import { GROUP_PICTURE_SIZE } from './GroupRow';

interface GroupLoaderProps {
  title: string;
  /** An admin is also a member. */
  requiredRole: GroupRole;
  children: (group: GroupDetail) => ReactNode;
}

/** Renders a screen of the route's group once that is loaded, for a rider who has `requiredRole`. */
export function GroupLoader({ title, requiredRole, children }: GroupLoaderProps): ReactNode {
  const { t } = useTranslation();
  const { group, query } = useGroup(useLocalSearchParams<{ groupId: string }>().groupId);
  const isForAdmins = requiredRole === 'admin';
  const membership = group?.membership;
  const isAllowed = isForAdmins ? membership?.role === 'admin' : membership?.state === 'active';
  if (group && isAllowed) return children(group);

  return (
    <Page>
      <PageHeader eyebrow={group?.name ?? t('common.tabs.groups')} title={title} />
      {group ? (
        <StatusMessage
          icon="lock"
          title={t('common.unavailableTitle')}
          message={t(`groups.errors.not_group_${requiredRole}`)}
        />
      ) : (
        <QueryFallback query={query} skeleton={<SkeletonRows pictureSize={GROUP_PICTURE_SIZE} />} />
      )}
    </Page>
  );
}
