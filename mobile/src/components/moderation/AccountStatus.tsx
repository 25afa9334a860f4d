import { useNavigation } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useOwnSanctions, useSuspensionEnd } from '@/hooks/queries/useOwnSanctions';
import { useAccountRuntime } from '@/hooks/useAccount';
import { useErrorToast } from '@/hooks/useErrorText';
import { useFormatter } from '@/hooks/useFormatter';
import { acknowledgeSanctionOperation } from '@/lib/moderation/moderationOperations';
import { navigateBack } from '@/lib/navigateBack';
import { SPACE } from '@/theme/metrics';

import { SnapshotList } from './SnapshotList';
import { StatusPage } from './StatusPage';

/** Leaving the screen in any way acknowledges the sanctions that it shows. */
export function AccountStatus(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const { outbox } = useAccountRuntime();
  const { query, unacknowledgedIds } = useOwnSanctions();
  const sanctions = query.data ?? [];
  const suspensionEnd = useSuspensionEnd() ?? sanctions.find((item) => item.expiresAt)?.expiresAt;
  const lighterStatus = sanctions.length > 0 ? 'warned' : 'active';

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        for (const actionId of unacknowledgedIds) {
          outbox.enqueue(acknowledgeSanctionOperation, actionId, { actionId }).catch(showError);
        }
      }),
    [navigation, outbox, showError, unacknowledgedIds],
  );

  const headline = suspensionEnd
    ? t('moderation.status.suspended.headline', {
        date: formatter.formatDate(suspensionEnd, 'long'),
        time: formatter.formatDate(suspensionEnd, 'time'),
      })
    : t(`moderation.status.${lighterStatus}.headline`);
  return (
    <StatusPage
      status={suspensionEnd ? 'suspended' : lighterStatus}
      headline={headline}
      action={{ label: t('moderation.status.acknowledge'), onPress: navigateBack }}
    >
      {sanctions.map(({ id, type, targetType, reason, snapshots }) => (
        <View key={id} style={styles.sanction}>
          <View>
            <Typography variant="eyebrow" color="accent">
              {`${t(`moderation.outcomes.${type}`)} · ${t(`moderation.targets.${targetType}`)}`}
            </Typography>
            <Typography variant="subheading">{t(`reports.reasons.${reason}`)}</Typography>
          </View>
          <SnapshotList snapshots={snapshots} />
        </View>
      ))}
    </StatusPage>
  );
}

const styles = StyleSheet.create({
  sanction: { gap: SPACE.x2 },
});
