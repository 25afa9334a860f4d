import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/ui/PagedList';
import { ViewSwitch } from '@/components/ui/ViewSwitch';

import { ProfileHeader, type ProfileProps } from './ProfileHeader';
import { PROFILE_TAB_NAMES, useProfileTabs, type ProfileTabName } from './useProfileTabs';

export function ProfileContent({
  onRefresh,
  ...profileProps
}: ProfileProps & { onRefresh: () => void }): ReactNode {
  const { t } = useTranslation();
  const [tabName, setTabName] = useState<ProfileTabName>('posts');
  const { rows, ...listProps } = useProfileTabs(profileProps)[tabName];
  return (
    <PagedList
      {...listProps}
      items={rows}
      renderItem={({ item }) => item.element}
      getItemType={() => tabName}
      onRefresh={onRefresh}
      ListHeaderComponent={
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
