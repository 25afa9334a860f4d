import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscoverView } from '@/components/discover/DiscoverView';
import { RideHistoryList } from '@/components/rides/RideHistoryList';
import { RideListHeader } from '@/components/rides/RideListHeader';
import { SavedRouteList } from '@/components/rides/SavedRouteList';
import { TabPage } from '@/components/shell/TabPage';
import { ViewSwitch } from '@/components/ui/ViewSwitch';
import { DEFAULT_DISCOVER_CRITERIA } from '@/lib/rides/discoverCriteria';

const VIEWS = ['history', 'discover', 'saved'] as const;

export default function RidesScreen(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('history');
  const [criteria, setCriteria] = useState(DEFAULT_DISCOVER_CRITERIA);
  const viewSwitch = (
    <ViewSwitch
      label={t('common.tabs.rides')}
      options={VIEWS}
      getOptionLabel={(option) => t(`rides.views.${option}`)}
      value={view}
      onChange={setView}
    />
  );
  const header = <RideListHeader viewSwitch={viewSwitch} />;
  return (
    <TabPage
      eyebrow={t(view === 'discover' ? 'rides.discover.eyebrow' : 'rides.thisMonth')}
      title={t('common.tabs.rides')}
    >
      {view === 'history' && <RideHistoryList header={header} />}
      {view === 'saved' && (
        <SavedRouteList header={header} onDiscover={() => setView('discover')} />
      )}
      {view === 'discover' && (
        <>
          {viewSwitch}
          <DiscoverView criteria={criteria} onChange={setCriteria} />
        </>
      )}
    </TabPage>
  );
}
