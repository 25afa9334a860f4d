import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TONES } from '@/components/ui/Notice';
import { StatusIcon } from '@/components/ui/StatusCard';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useCheckIn } from '@/hooks/queries/useCheckIn';
import { useRecorderStatus } from '@/hooks/useActiveRide';
import { useFormatter } from '@/hooks/useFormatter';
import { GUTTER, SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { CHECK_IN_APPEARANCES } from './statusAppearances';

/** Leads from the tabs to a check-in that needs attention or has no ride to be found through. */
export function CheckInBanner(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const checkIn = useCheckIn();
  const hasRide = useRecorderStatus() !== 'idle';
  if (!checkIn || (checkIn.status === 'armed' && hasRide)) return null;

  const appearance = CHECK_IN_APPEARANCES[checkIn.status];
  const title = t(`checkIn.status.${checkIn.status}.title`);
  const time = formatter.formatDate(checkIn.arriveByMs, 'time');
  return (
    <Touchable
      label={`${title}, ${time}`}
      onPress={() => router.push('/check-in')}
      style={[styles.banner, { backgroundColor: colors[TONES[appearance.tone].surface] }]}
    >
      <StatusIcon {...appearance} size={18} />
      <Typography variant="bodyStrong" style={styles.title}>
        {title}
      </Typography>
      <Typography variant="subheading">{time}</Typography>
      <Icon name="chevron-right" color="text" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x2,
    minHeight: 52,
    paddingHorizontal: GUTTER,
  },
  title: { flex: 1 },
});
