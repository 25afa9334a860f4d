import type { SecuritySummary } from '@kelok/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Section } from '@/components/ui/Section';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useSignOutOthersMutation } from '@/hooks/queries/useSecurity';
import { useAccount } from '@/hooks/useAccount';
import { requestConfirmation } from '@/store/confirmationStore';
import { showToast } from '@/store/toastStore';
import { SPACE } from '@/theme/metrics';

import { ExplanationRow } from './ExplanationRow';

export function SecuritySections({ signInMethod, otherSessionCount }: SecuritySummary): ReactNode {
  const { t } = useTranslation();
  const { email } = useAccount();
  const signOutOthers = useSignOutOthersMutation();

  async function confirmSignOutOthers(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.security.signOutOthersTitle'),
      message: t('settings.security.signOutOthersMessage'),
      confirmLabel: t('settings.signOut'),
    });
    if (!isConfirmed) return;
    signOutOthers.mutate(undefined, {
      onSuccess: () => showToast(t('settings.security.signedOutOthers')),
    });
  }

  return (
    <>
      <Section title={t('settings.security.method')}>
        <ExplanationRow
          icon="at-sign"
          title={t(`settings.security.methods.${signInMethod}`)}
          description={email}
        />
        {signInMethod === 'email' && (
          <ActionButton
            label={t('settings.password.title')}
            icon="key"
            appearance="outlined"
            onPress={() => router.push('/settings/password')}
            style={styles.actions}
          />
        )}
      </Section>
      <Section title={t('settings.security.devices')}>
        <ExplanationRow
          icon="smartphone"
          title={
            otherSessionCount > 0
              ? t('settings.security.otherDevices', { count: otherSessionCount })
              : t('settings.security.onlyThisPhone')
          }
          description={t('settings.security.devicesHint')}
        />
        {otherSessionCount > 0 && (
          <View style={styles.actions}>
            <SubmitButton
              label={t('settings.security.signOutOthers')}
              mutation={signOutOthers}
              onPress={confirmSignOutOthers}
            />
          </View>
        )}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACE.x2, marginVertical: SPACE.x2 },
});
