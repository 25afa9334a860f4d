import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { StatusMessage } from '@/components/ui/StatusMessage';

import { TabPage } from './TabPage';

interface UnopenedTabProps {
  name: 'feed' | 'groups' | 'market' | 'messages';
  icon: IconName;
}

/** A tab whose feature is not part of this release. */
export function UnopenedTab({ name, icon }: UnopenedTabProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TabPage eyebrow={t('common.appName')} title={t(`common.tabs.${name}`)}>
      <StatusMessage
        icon={icon}
        title={t('common.unopenedTitle')}
        message={t('common.unopenedMessage')}
        action={{ label: t('recorder.startRide'), onPress: () => router.push('/recorder') }}
      />
    </TabPage>
  );
}
