import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { PageFooter } from '@/components/ui/PageFooter';
import { PageHeader } from '@/components/ui/PageHeader';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Typography } from '@/components/ui/Typography';
import { useEmergencyContacts } from '@/hooks/queries/useEmergencyContacts';
import { useAccountRuntime } from '@/hooks/useAccount';
import { useSessionState } from '@/hooks/useAppRuntime';
import { useErrorToast } from '@/hooks/useErrorText';
import { useLocationAccess } from '@/hooks/useLocation';
import { useSosHold } from '@/hooks/useSosHold';
import type { LocalAlert } from '@/lib/safety/localAlert';
import { recordTestAlertOperation } from '@/lib/safety/safetyOperations';
import { requestConfirmation } from '@/store/confirmationStore';
import { useSosStore } from '@/store/sosStore';
import { GUTTER, SPACE } from '@/theme/metrics';

import { AmbulanceButton } from './AmbulanceButton';
import { SosHoldButton } from './SosHoldButton';
import { SosNotices } from './SosNotices';
import { TestPreview } from './TestPreview';

export function SosPage(): ReactNode {
  const { t } = useTranslation();
  const { safety, outbox } = useAccountRuntime();
  const isSignedIn = useSessionState().status === 'signedIn';
  const contacts = useEmergencyContacts();
  const { access } = useLocationAccess();
  const { hold, isTestMode } = useSosStore();
  const [testAlert, setTestAlert] = useState<LocalAlert | null>(null);
  const showError = useErrorToast();
  // The receiver starts as the screen opens, and again with each hold and each change of access.
  useEffect(() => void safety.refreshPosition(), [safety, access, hold]);

  async function promptForContact(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('safety.contacts.emptyTitle'),
      message: t('safety.sos.noContacts'),
      confirmLabel: t('safety.contacts.add'),
    });
    if (isConfirmed) router.push(isSignedIn ? '/safety/contact' : '/sign-in');
  }

  function previewTest(): void {
    const alert = safety.alerts.createAlert('sos');
    setTestAlert(alert);
    outbox.enqueue(recordTestAlertOperation, alert.id, alert).catch(showError);
  }

  useSosHold(() => {
    if (contacts?.length === 0) void promptForContact();
    else if (isTestMode) previewTest();
    else safety.alerts.sendSos();
    if (hold === 'touch') void notificationAsync(NotificationFeedbackType.Warning);
  });

  return (
    <Page>
      <PageHeader
        eyebrow={t('safety.sos.eyebrow')}
        title={t('safety.sos.heading')}
        actions={
          isSignedIn && (
            <IconButton
              icon="shield"
              label={t('safety.title')}
              onPress={() => router.push('/safety')}
            />
          )
        }
      />
      {/* Outside the scroll view, which would take over a drifting finger and end the hold. */}
      <View style={styles.holdArea}>
        <SosHoldButton />
        <Typography variant="largeStrong" align="center" aria-live="assertive">
          {t(`safety.sos.instructions.${hold ?? 'idle'}`)}
        </Typography>
      </View>
      <ScrollView
        style={styles.details}
        contentContainerStyle={styles.detailsContent}
        alwaysBounceVertical={false}
      >
        <SosNotices />
        <SwitchRow
          label={t('safety.sos.testMode')}
          description={t('safety.sos.testModeHint')}
          isOn={isTestMode}
          onChange={(isOn) => useSosStore.setState({ isTestMode: isOn, hold: null })}
        />
      </ScrollView>
      <PageFooter>
        {hold === 'automatic' ? (
          <ActionButton
            label={t('common.cancel')}
            size="glove"
            onPress={() => useSosStore.setState({ hold: null })}
          />
        ) : (
          <AmbulanceButton appearance="outlined" />
        )}
      </PageFooter>
      {testAlert && (
        <Sheet title={t('safety.test.title')} onClose={() => setTestAlert(null)}>
          <TestPreview alert={testAlert} />
        </Sheet>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  holdArea: {
    flex: 1,
    minHeight: 240,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.x3,
    padding: SPACE.x3,
  },
  // The margin lays the footer's rule over the one beneath the switch.
  details: { flexGrow: 0, marginBottom: -1 },
  detailsContent: { gap: SPACE.x2, paddingHorizontal: GUTTER },
});
