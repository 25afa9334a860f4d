import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { useAccountRuntime } from '@/hooks/useAccount';
import { SPACE } from '@/theme/metrics';

export function CheckInAnswers(): ReactNode {
  const { t } = useTranslation();
  const { tracking } = useAccountRuntime();

  function confirmArrival(): void {
    void impactAsync(ImpactFeedbackStyle.Heavy);
    tracking.checkIn.endCheckIn('arrived');
  }

  function extendCheckIn(): void {
    void impactAsync(ImpactFeedbackStyle.Heavy);
    tracking.checkIn.extendCheckIn();
  }

  return (
    <View style={styles.row}>
      <ActionButton
        label={t('checkIn.arrive')}
        size="glove"
        onPress={confirmArrival}
        style={styles.button}
      />
      <ActionButton
        label={t('checkIn.extend')}
        appearance="outlined"
        size="glove"
        onPress={extendCheckIn}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.x3 },
  button: { flex: 1 },
});
