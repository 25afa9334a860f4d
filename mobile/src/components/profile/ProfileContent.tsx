import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabbedList } from '@/components/ui/TabbedList';
import { ViewSwitch } from '@/components/ui/ViewSwitch';

import { ProfileHeader, type ProfileProps } from './ProfileHeader';
import { PROFILE_TAB_NAMES, useProfileTabs, type ProfileTabName } from './useProfileTabs';

export function ProfileContent({
  onRefresh,
  ...profileProps
}: ProfileProps & { onRefresh: () => void }): ReactNode {
  const { t } = useTranslation();
  const [tabName, setTabName] = useState<ProfileTabName>('posts');
  const tabs = useProfileTabs(profileProps);
  return (
    <TabbedList
      tabs={tabs}
      tabName={tabName}
      onRefresh={onRefresh}
      header={
        <>
          <ProfileHeader {...profileProps} />
          <ViewSwitch
            label={t('profile.sections')}
            options={PROFILE_TAB_NAMES}
            getOptionLabel={(option) => t(`profile.tabs.${option}.title`)}
            value={tabName}
            onChange={setTabName}
          />
        </>
      }
    />
  );
}
