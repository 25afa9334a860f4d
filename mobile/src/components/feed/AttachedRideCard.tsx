import type { RideSummary } from '@kelok/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RouteOutline } from '@/components/rides/RouteOutline';
import { Figure } from '@/components/ui/Figure';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/hooks/useFormatter';
import { CORNER, SPACE } from '@/theme/metrics';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';
import { createThemedStyles } from '@/theme/useTheme';

interface AttachedRideCardProps {
  ride: RideSummary;
  onLongPress?: () => void;
}

export function AttachedRideCard({ ride, onLongPress }: AttachedRideCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const isNarrow = useIsNarrowScreen();
  const minuteCount = ride.movingTimeS / 60;
  const time =
    minuteCount < 100
      ? { value: formatter.formatNumber(minuteCount), unit: t('feed.ride.minutes') }
      : { value: formatter.formatNumber(minuteCount / 60, 1), unit: t('common.units.h') };
  const figures = [
    {
      label: t('rides.stats.distance'),
      value: formatter.formatKilometers(ride.distanceM),
      unit: t('common.units.km'),
    },
    { label: t('feed.ride.time'), ...time },
    {
      label: t('rides.stats.climb'),
      value: formatter.formatNumber(ride.elevGainM),
      unit: t('common.units.m'),
    },
  ];

  const figureRow = (
    <View style={styles.figures}>
      {figures.map(({ label, ...figure }) => (
        <View key={label} style={styles.figure}>
          <Typography variant={isNarrow ? 'condensedLabel' : 'label'} color="onInkSubtle">
            {label}
          </Typography>
          <Figure {...figure} variant={isNarrow ? 'subheading' : 'smallFigure'} isOnInk />
        </View>
      ))}
    </View>
  );

  return (
    <Touchable
      label={[ride.title, ...figures.map(({ value, unit }) => `${value} ${unit}`)].join(', ')}
      onPress={() => router.push(`/ride/${ride.id}`)}
      onLongPress={onLongPress}
      style={styles.card}
    >
      <View style={styles.row}>
        <RouteOutline outline={ride.outline} size={isNarrow ? 48 : 88} />
        <View style={styles.text}>
          <Typography variant="subheading" color="onInk" numberOfLines={2}>
            {ride.title}
          </Typography>
          {!isNarrow && figureRow}
        </View>
      </View>
      {isNarrow && figureRow}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACE.x1,
    padding: SPACE.x3,
    borderRadius: CORNER.card,
    backgroundColor: colors.ink,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x2, marginLeft: -SPACE.x1 },
  text: { flex: 1, gap: 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.x2 },
  figure: { flexGrow: 1 },
}));
