import { getCurrentSpeedKmh, getElapsedTimeMs } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TrackingTiles } from '@/components/checkIn/TrackingTiles';
import { Figure } from '@/components/ui/Figure';
import { FigureColumns } from '@/components/ui/FigureColumns';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import type { ActiveRide } from '@/lib/recorder/RideRecorder';
import { SPACE } from '@/theme/metrics';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';
import { createThemedStyles } from '@/theme/useTheme';

interface LiveFiguresProps {
  ride: ActiveRide | null;
  /** False when a notice needs the speedometer's space. */
  showsSpeed: boolean;
}

export function LiveFigures({ ride, showsSpeed }: LiveFiguresProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const nowMs = useNow(1000);
  const recording = ride?.recording;
  const timerEndMs = ride?.status === 'interrupted' ? ride.recording.lastEventAtMs : nowMs;
  const speedText = formatter.formatNumber(recording ? getCurrentSpeedKmh(recording, nowMs) : 0);
  const speedUnit = t('common.units.kmh');
  const isNarrow = useIsNarrowScreen();

  return (
    <View>
      <View style={styles.row}>
        {showsSpeed && (
          <View
            accessible
            role="group"
            aria-label={`${t('recorder.speed')}: ${speedText} ${speedUnit}`}
            style={styles.speed}
          >
            {/* On a narrow screen, three digits leave no room for the unit beside them. */}
            <Typography
              variant={isNarrow ? 'condensedLabel' : 'label'}
              color="textSubtle"
              style={styles.speedLabel}
            >
              {isNarrow ? `${t('recorder.speed')} · ${speedUnit}` : t('recorder.speed')}
            </Typography>
            <Figure variant="hero" value={speedText} unit={isNarrow ? undefined : speedUnit} />
          </View>
        )}
        <TrackingTiles direction={showsSpeed ? 'column' : 'row'} />
      </View>
      <FigureColumns
        columns={[
          {
            label: t('recorder.time'),
            value: formatter.formatDuration(
              recording ? getElapsedTimeMs(recording, timerEndMs) / 1000 : 0,
            ),
          },
          {
            label: t('rides.stats.distance'),
            value: formatter.formatKilometers(recording?.stats.distanceM ?? 0),
            unit: t('common.units.km'),
          },
          {
            label: t('rides.elevation'),
            value: formatter.formatNumber(recording?.lastFix?.altM ?? null),
            unit: t('common.units.m'),
          },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  speed: {
    flex: 1,
    alignItems: 'center',
    paddingTop: SPACE.x3,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  // Digits do not use the room that the line height keeps for accents.
  speedLabel: { marginBottom: -SPACE.x4 },
}));
