import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupLoader } from '@/components/groups/GroupLoader';
import {
  PENDING_STATES,
  PendingMemberList,
  type PendingState,
} from '@/components/groups/PendingMemberList';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { ViewSwitch } from '@/components/ui/ViewSwitch';

export default function GroupRequestsScreen(): ReactNode {
  const { t } = useTranslation();
  const [state, setState] = useState<PendingState>('requested');
  const title = t('groups.requests.title');
  return (
    <GroupLoader title={title} requiredRole="admin">
      {(group) => (
        <Page>
          <PageHeader eyebrow={group.name} title={title} />
          <OfflineNotice />
          <ViewSwitch
            label={title}
            options={PENDING_STATES}
            getOptionLabel={(option) => t(`groups.requests.tabs.${option}`)}
            value={state}
            onChange={setState}
          />
          <PendingMemberList key={state} groupId={group.id} state={state} />
        </Page>
      )}
    </GroupLoader>
  );
}
