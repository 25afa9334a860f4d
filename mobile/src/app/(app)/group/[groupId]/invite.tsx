import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { GroupLoader } from '@/components/groups/GroupLoader';
import { InviteCodeCard } from '@/components/groups/InviteCodeCard';
import { InviteeList } from '@/components/groups/InviteeList';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';

export default function InviteRidersScreen(): ReactNode {
  const { t } = useTranslation();
  const title = t('groups.invite.title');
  return (
    <GroupLoader title={title} requiredRole="member">
      {(group) => (
        <Page>
          <PageHeader eyebrow={group.name} title={title} />
          <OfflineNotice />
          {group.membership?.role === 'admin' ? (
            <InviteeList group={group} />
          ) : (
            <ScrollView>
              <InviteCodeCard group={group} />
            </ScrollView>
          )}
        </Page>
      )}
    </GroupLoader>
  );
}
