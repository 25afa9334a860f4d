import type { NotificationPreference, NotificationPreferences } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useUpdatePreferencesMutation } from '@/hooks/queries/useNotifications';

export function PreferenceSwitches({
  preferences,
}: {
  preferences: NotificationPreferences;
}): ReactNode {
  const { t } = useTranslation();
  const update = useUpdatePreferencesMutation();
  const renderSwitch = (name: NotificationPreference): ReactNode => (
    <SwitchRow
      label={t(`notifications.preferences.${name}.label`)}
      description={t(`notifications.preferences.${name}.description`)}
      isOn={preferences[name]}
      onChange={(isOn) => update.mutate({ [name]: isOn })}
    />
  );
  return (
    <>
      <Section title={t('common.tabs.feed')}>
        {renderSwitch('likes')}
        {renderSwitch('comments')}
        {renderSwitch('mentions')}
      </Section>
      <Section title={t('notifications.channels.messages')}>
        {renderSwitch('messages')}
        {renderSwitch('offers')}
      </Section>
      <Section title={t('common.tabs.groups')}>
        {renderSwitch('groupInvites')}
        {renderSwitch('emergency')}
      </Section>
    </>
  );
}
