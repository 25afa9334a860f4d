import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GroupBrowser } from '@/components/groups/GroupBrowser';
import { OwnGroupList } from '@/components/groups/OwnGroupList';
import { TabPage } from '@/components/shell/TabPage';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { GUTTER, SPACE } from '@/theme/metrics';

const VIEWS = ['own', 'discover'] as const;

export default function GroupsScreen(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('own');
  return (
    <TabPage eyebrow={t('groups.eyebrow')} title={t('common.tabs.groups')}>
      <View style={styles.viewSwitch}>
        <SegmentedControl
          label={t('common.tabs.groups')}
          options={VIEWS}
          getOptionLabel={(option) => t(`groups.views.${option}`)}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'own' ? <OwnGroupList onDiscover={() => setView('discover')} /> : <GroupBrowser />}
      <FloatingButton
        icon="plus"
        label={t('groups.form.newTitle')}
        onPress={() => router.push('/group/new')}
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({
  viewSwitch: { paddingHorizontal: GUTTER, paddingVertical: SPACE.x3 },
});
