import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import type { CurrentCheckIn } from '@/hooks/queries/useCheckIn';
import { useAccountRuntime } from '@/hooks/useAccount';
import { SPACE } from '@/theme/metrics';

export function CheckInAnswers({ checkIn }: { checkIn: CurrentCheckIn }): ReactNode {
  const { t } = useTranslation();
  const { tracking } = useAccountRuntime();
  // These replace the button that arms the check-in, which a glove often taps twice.
  const isDisabled = checkIn.status === 'arming';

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
        isDisabled={isDisabled}
        onPress={confirmArrival}
        style={styles.button}
      />
      <ActionButton
        label={t('checkIn.extend')}
        appearance="outlined"
        size="glove"
        isDisabled={isDisabled}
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
