import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusCard } from '@/components/safety/StatusCard';
import { useCheckIn } from '@/hooks/queries/useCheckIn';
import { useFormatter } from '@/hooks/useFormatter';
import { SPACE } from '@/theme/metrics';

import { CheckInAnswers } from './CheckInAnswers';
import { CheckInStatusCard } from './CheckInStatusCard';
import { CHECK_IN_APPEARANCES } from './statusAppearances';

/** Shown after Stop, which does not end a check-in: the rider may have stopped short of home. */
export function ArrivalPrompt(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const checkIn = useCheckIn();
  if (!checkIn) return null;
  return (
    <View style={styles.prompt}>
      {checkIn.status === 'armed' ? (
        <StatusCard
          {...CHECK_IN_APPEARANCES.due}
          title={t('checkIn.status.due.title')}
          message={t('checkIn.stillOn', { time: formatter.formatDate(checkIn.arriveByMs, 'time') })}
        />
      ) : (
        <CheckInStatusCard checkIn={checkIn} />
      )}
      {checkIn.state === 'armed' && <CheckInAnswers checkIn={checkIn} />}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACE.x3, marginBottom: SPACE.x3 },
});
