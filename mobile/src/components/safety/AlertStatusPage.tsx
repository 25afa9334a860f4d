import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { KeepAwake } from '@/components/ui/KeepAwake';
import { Page } from '@/components/ui/Page';
import { PageFooter } from '@/components/ui/PageFooter';
import { PageHeader } from '@/components/ui/PageHeader';
import { Typography } from '@/components/ui/Typography';
import { useEmergencyContacts } from '@/hooks/queries/useEmergencyContacts';
import { useAccountRuntime } from '@/hooks/useAccount';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { getAlertStatus, listRecipientStatuses } from '@/lib/safety/alertStatus';
import type { LocalAlert } from '@/lib/safety/localAlert';
import { GUTTER, SPACE, TARGET_SIZE } from '@/theme/metrics';

import { AlertStatusHeader } from './AlertStatusHeader';
import { AmbulanceButton } from './AmbulanceButton';
import { ComposerButton } from './ComposerButton';
import { DeliveryRow } from './DeliveryRow';
import { PositionFigure } from './PositionFigure';

export function AlertStatusPage({ alert }: { alert: LocalAlert }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { alerts } = useAccountRuntime().safety;
  const nowMs = useNow(1000);
  const recipients = listRecipientStatuses(alert, useEmergencyContacts() ?? [], nowMs);
  // One stray tap must not call off help. The app's dialog would open beneath this page.
  const [isConfirming, setIsConfirming] = useState(false);
  const hideAlert = (): void => alerts.setHidden(alert.id, true);
  const isCancelled = alert.state === 'cancelled';
  // After a cancel, "Not sent" beside a contact would suggest that no alert has left.
  const deliveries = isCancelled ? (alert.report?.resolutionDeliveries ?? []) : recipients;

  return (
    <Page>
      {/* With no ride recording, retries stop when the screen goes off. */}
      {alert.confirmedAtMs === null && <KeepAwake />}
      <PageHeader
        isRoot
        eyebrow={formatter.formatDate(alert.createdAtMs, 'time')}
        title={t(`safety.kinds.${alert.kind}`)}
        actions={
          <View style={styles.hideButton}>
            <IconButton
              icon="chevron-down"
              label={t('safety.hideAlert')}
              size="glove"
              onPress={hideAlert}
            />
          </View>
        }
      />
      <ScrollView contentContainerStyle={styles.content}>
        <AlertStatusHeader status={getAlertStatus(alert, nowMs)} />
        {recipients
          .filter(({ needsComposer }) => needsComposer)
          .map((recipient) => (
            <ComposerButton key={recipient.phoneE164} alert={alert} recipient={recipient} />
          ))}
        <View>
          {deliveries.map((delivery) => (
            <DeliveryRow key={delivery.phoneE164} delivery={delivery} />
          ))}
        </View>
        {!isCancelled && alert.position && <PositionFigure position={alert.position} />}
      </ScrollView>
      <PageFooter>
        {isCancelled && (
          <ActionButton
            label={t('common.done')}
            appearance="outlined"
            size="glove"
            onPress={hideAlert}
          />
        )}
        {!isCancelled && !isConfirming && (
          <>
            <AmbulanceButton appearance="destructive" />
            <ActionButton
              label={t('safety.resolve')}
              appearance="outlined"
              size="glove"
              onPress={() => setIsConfirming(true)}
            />
          </>
        )}
        {isConfirming && (
          <>
            <Typography variant="bodyStrong" align="center">
              {t('safety.resolveQuestion')}
            </Typography>
            <ActionButton
              label={t('safety.resolveConfirm')}
              size="glove"
              onPress={() => alerts.cancelAlert(alert.id)}
            />
            <ActionButton
              label={t('safety.resolveDecline')}
              appearance="outlined"
              size="glove"
              onPress={() => setIsConfirming(false)}
            />
          </>
        )}
      </PageFooter>
    </Page>
  );
}

const styles = StyleSheet.create({
  // The header has room for a finger-sized action, so this one extends beside the eyebrow.
  hideButton: { marginTop: TARGET_SIZE.finger - TARGET_SIZE.glove },
  content: { gap: SPACE.x3, paddingHorizontal: GUTTER, paddingVertical: SPACE.x4 },
});
