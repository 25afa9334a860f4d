import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupContent } from '@/components/groups/GroupContent';
import { GroupHeaderSkeleton } from '@/components/groups/GroupHeader';
import { GroupMenuButton } from '@/components/groups/GroupMenuButton';
import { BackBar } from '@/components/ui/BackBar';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useGroup } from '@/hooks/queries/useGroups';

export default function GroupScreen(): ReactNode {
  const { t } = useTranslation();
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const { group, isUnsent, query } = useGroup(groupId);
  return (
    <Page>
      <BackBar>
        {group?.invite && (
          <IconButton
            icon="user-plus"
            label={t('groups.invite.title')}
            onPress={() => router.push(`/group/${groupId}/invite`)}
          />
        )}
        {group && !isUnsent && <GroupMenuButton group={group} />}
      </BackBar>
      {group ? (
        <>
          <OfflineNotice />
          <GroupContent group={group} isUnsent={isUnsent} onRefresh={query.refetch} />
        </>
      ) : (
        <QueryFallback query={query} skeleton={<GroupHeaderSkeleton />} />
      )}
    </Page>
  );
}
