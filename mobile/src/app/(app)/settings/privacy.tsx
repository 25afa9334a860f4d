import { privacySchema } from '@kelok/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SettingsPage } from '@/components/settings/SettingsPage';
import { ActionButton } from '@/components/ui/ActionButton';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePrivacy } from '@/hooks/queries/useAccountQueries';
import { useErrorText } from '@/hooks/useErrorText';
import { GUTTER, SPACE } from '@/theme/metrics';

export default function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { privacy, update } = usePrivacy();
  const ridesLabel = t('profile.privacy.ridesVisibility');
  const messagesLabel = t('profile.privacy.messagesFrom');
  return (
    <SettingsPage title={t('profile.privacy.title')}>
      {update.isError && (
        <Notice
          tone="error"
          icon="alert-circle"
          message={getErrorText(update.error)}
          style={styles.error}
        >
          <ActionButton
            label={t('common.retry')}
            appearance="link"
            size="compact"
            onPress={() => update.mutate(update.variables)}
          />
        </Notice>
      )}
      <Section title={t('common.tabs.rides')}>
        <View style={styles.fields}>
          <FieldFrame
            label={ridesLabel}
            hint={t(`profile.privacy.ridesHints.${privacy.ridesVisibility}`)}
          >
            <SegmentedControl
              label={ridesLabel}
              options={privacySchema.shape.ridesVisibility.options}
              getOptionLabel={(option) =>
                t(`profile.privacy.audiences.${option === 'public' ? 'everyone' : option}`)
              }
              value={privacy.ridesVisibility}
              onChange={(ridesVisibility) => update.mutate({ ridesVisibility })}
            />
          </FieldFrame>
          <ListRow
            icon="home"
            label={t('rides.zones.title')}
            description={t('profile.privacy.zonesHint')}
            onPress={() => router.push('/settings/privacy-zones')}
          />
        </View>
      </Section>
      <Section title={t('riders.followers.title')}>
        <SwitchRow
          label={t('profile.privacy.approveFollowers')}
          description={t(
            privacy.approveFollowers ? 'profile.privacy.approvalOn' : 'profile.privacy.approvalOff',
          )}
          isOn={privacy.approveFollowers}
          onChange={(approveFollowers) => update.mutate({ approveFollowers })}
        />
        {privacy.approveFollowers && (
          <ListRow
            icon="user-check"
            label={t('riders.requests.title')}
            onPress={() => router.push('/follow-requests')}
          />
        )}
      </Section>
      <Section title={t('common.tabs.messages')}>
        <FieldFrame label={messagesLabel}>
          <SegmentedControl
            label={messagesLabel}
            options={privacySchema.shape.messagesFrom.options}
            getOptionLabel={(option) => t(`profile.privacy.audiences.${option}`)}
            value={privacy.messagesFrom}
            onChange={(messagesFrom) => update.mutate({ messagesFrom })}
          />
        </FieldFrame>
      </Section>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.x3 },
  error: { marginHorizontal: GUTTER, marginTop: SPACE.x4 },
});
