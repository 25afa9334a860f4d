import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusCard } from '@/components/ui/StatusCard';
import { useCheckIn } from '@/hooks/queries/useCheckIn';
import { useFormatter } from '@/hooks/useFormatter';
import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { CheckInAnswers } from './CheckInAnswers';
import { CheckInStatusCard } from './CheckInStatusCard';
import { CHECK_IN_APPEARANCES } from './statusAppearances';

/** Shown after Stop, which does not end a check-in: the rider may have stopped short of home. */
export function ArrivalPrompt(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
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
      {checkIn.state === 'armed' && <CheckInAnswers />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  prompt: {
    gap: SPACE.x3,
    marginHorizontal: -GUTTER,
    marginBottom: SPACE.x1,
    paddingHorizontal: GUTTER,
    paddingBottom: GUTTER,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
