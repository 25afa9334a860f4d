import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useActiveRide } from '@/hooks/useActiveRide';
import { useFormatter } from '@/hooks/useFormatter';
import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

const STATUS_ICONS = {
  recording: 'disc',
  paused: 'pause',
  interrupted: 'alert-triangle',
  stopped: 'flag',
} as const;

/** Leads from the tabs back to a ride that is not saved yet. */
export function RecordingBanner(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const ride = useActiveRide();
  if (!ride) return null;

  const statusText = t(`recorder.banner.${ride.status}`);
  const distanceText = `${formatter.formatKilometers(ride.recording.stats.distanceM)} ${t('common.units.km')}`;
  return (
    <Touchable
      label={`${statusText}, ${distanceText}`}
      onPress={() => router.push('/recorder')}
      style={styles.banner}
    >
      <Icon name={STATUS_ICONS[ride.status]} size={18} color="onHighlight" />
      <Typography variant="bodyStrong" color="onHighlight" style={styles.status}>
        {statusText}
      </Typography>
      <Typography variant="subheading" color="onHighlight">
        {distanceText}
      </Typography>
      <Icon name="chevron-up" color="onHighlight" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x2,
    minHeight: 56,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.highlight,
  },
  status: { flex: 1 },
}));
