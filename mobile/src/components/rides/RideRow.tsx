import type { RideSummary } from '@kelok/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Figure } from '@/components/ui/Figure';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useDayLabel } from '@/hooks/useDayLabel';
import { useFormatter } from '@/hooks/useFormatter';
import { useFirstOutboxEntry } from '@/hooks/useOutboxEntries';
import type { ColorRole } from '@/theme/colors';
import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { RouteOutline } from './RouteOutline';
import { VISIBILITY_ICONS } from './visibilityIcons';

export const RIDE_OUTLINE_SIZE = 64;

function useRideCaption(ride: RideSummary): { icon: IconName; text: string; color: ColorRole } {
  const { t } = useTranslation();
  const dayLabel = useDayLabel(ride.startedAt);
  const entry = useFirstOutboxEntry(ride.id);
  if (entry?.failure)
    return { icon: 'alert-circle', text: t('rides.uploadFailed'), color: 'statusError' };
  if (entry) return { icon: 'upload-cloud', text: t('rides.waitingToUpload'), color: 'textSubtle' };
  const text = `${dayLabel} · ${t(`rides.difficulty.${ride.difficulty}`)}`;
  return { icon: VISIBILITY_ICONS[ride.visibility], text, color: 'textSubtle' };
}

export function RideRow({ ride }: { ride: RideSummary }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const caption = useRideCaption(ride);
  const distance = useFormatter().formatKilometers(ride.distanceM);
  return (
    <Touchable
      label={`${ride.title}, ${distance} ${t('common.units.km')}, ${caption.text}`}
      onPress={() => router.push(`/ride/${ride.id}`)}
      style={styles.row}
    >
      <RouteOutline outline={ride.outline} size={RIDE_OUTLINE_SIZE} />
      <View style={styles.text}>
        <Typography variant="subheading" numberOfLines={2}>
          {ride.title}
        </Typography>
        <View style={styles.caption}>
          <Icon name={caption.icon} size={13} color={caption.color} />
          <Typography variant="caption" color={caption.color} style={styles.text}>
            {caption.text}
          </Typography>
        </View>
      </View>
      <Figure variant="smallFigure" value={distance} unit={t('common.units.km')} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x3,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.x3,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  text: { flex: 1 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x1 },
}));
