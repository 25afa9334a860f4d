import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useGroupEventsTab } from '@/components/events/useGroupEventsTab';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/FloatingButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { TabbedList } from '@/components/ui/TabbedList';
import type { GroupDetail } from '@/lib/groups/pendingGroups';

import { GroupActions } from './GroupActions';
import { GroupHeader } from './GroupHeader';
import { useGroupTabs } from './useGroupTabs';

const TAB_NAMES = ['posts', 'photos', 'events', 'members'] as const;

interface GroupTabsProps {
  group: GroupDetail;
  onRefresh: () => void;
}

function GroupTabs({ group, onRefresh }: GroupTabsProps): ReactNode {
  const { t } = useTranslation();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('posts');
  const isAdmin = group.membership?.role === 'admin';
  const { periodFilter, ...events } = useGroupEventsTab(group.id, isAdmin);
  const tabs = { ...useGroupTabs(group), events };
  const canPlan = isAdmin && tabName === 'events';
  const eventParams = { groupId: group.id, groupName: group.name };

  return (
    <>
      <TabbedList
        tabs={tabs}
        tabName={tabName}
        onRefresh={onRefresh}
        contentContainerStyle={{ paddingBottom: canPlan ? FLOATING_BUTTON_CLEARANCE : 0 }}
        header={
          <>
            <GroupHeader group={group}>
              <GroupActions group={group} />
              <SegmentedControl
                label={t('groups.group')}
                options={TAB_NAMES}
                getOptionLabel={(option) => t(`groups.tabs.${option}`)}
                value={tabName}
                onChange={setTabName}
              />
            </GroupHeader>
            {tabName === 'events' && periodFilter}
          </>
        }
      />
      {canPlan && (
        <FloatingButton
          icon="plus"
          label={t('events.plan')}
          onPress={() => router.push({ pathname: '/event/new', params: eventParams })}
        />
      )}
    </>
  );
}

export function GroupContent({
  isUnsent,
  ...props
}: GroupTabsProps & { isUnsent: boolean }): ReactNode {
  const { group } = props;
  const { t } = useTranslation();
  const state = group.membership?.state;
  const isReadable = group.visibility === 'public' || state === 'active';
  if (isReadable && !isUnsent) return <GroupTabs {...props} />;

  const codeAction = {
    label: t('groups.code.enter'),
    onPress: () => router.replace('/group/join'),
  };
  const needsCode = state === undefined || state === 'requested';
  return (
    <ScrollView>
      <GroupHeader group={group}>
        <GroupActions group={group} />
      </GroupHeader>
      {!isReadable && (
        <StatusMessage
          icon="lock"
          title={t('groups.lockedTitle')}
          message={t('groups.lockedMessage')}
          action={needsCode ? codeAction : undefined}
        />
      )}
    </ScrollView>
  );
}
