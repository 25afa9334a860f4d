import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupBrowser } from '@/components/groups/GroupBrowser';
import { OwnGroupList } from '@/components/groups/OwnGroupList';
import { TabPage } from '@/components/shell/TabPage';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { ViewSwitch } from '@/components/ui/ViewSwitch';

const VIEWS = ['own', 'discover'] as const;

export default function GroupsScreen(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('own');
  return (
    <TabPage eyebrow={t('groups.eyebrow')} title={t('common.tabs.groups')}>
      <ViewSwitch
        label={t('common.tabs.groups')}
        options={VIEWS}
        getOptionLabel={(option) => t(`groups.views.${option}`)}
        value={view}
        onChange={setView}
      />
      {view === 'own' ? <OwnGroupList onDiscover={() => setView('discover')} /> : <GroupBrowser />}
      <FloatingButton
        icon="plus"
        label={t('groups.form.newTitle')}
        onPress={() => router.push('/group/new')}
      />
    </TabPage>
  );
}
