import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';

import { createRowStyle } from '@/components/ui/createRowStyle';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { Replay } from '@/hooks/useReplay';
import { CORNER, GUTTER, SPACE, TARGET_SIZE } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

export function ReplayControls({ replay }: { replay: Replay }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { frame, durationS, isPlaying, speedFactor } = replay;
  return (
    <Animated.View entering={FadeIn} style={styles.bar}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'rides.replay.pause' : 'rides.replay.play')}
        appearance="filled"
        onPress={replay.togglePlayback}
      />
      <Slider
        aria-label={t('rides.replay.position')}
        style={styles.slider}
        maximumValue={durationS}
        value={frame?.timeS ?? 0}
        tapToSeek
        onSlidingStart={(timeS) => replay.seekTo('timeS', timeS)}
        onValueChange={(timeS) => !isPlaying && replay.seekTo('timeS', timeS)}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.controlBorder}
        thumbTintColor={colors.accent}
      />
      <Touchable
        label={t('rides.replay.speed', { factor: speedFactor })}
        onPress={replay.cycleSpeed}
        style={styles.speed}
      >
        <Typography variant="captionStrong">{`${speedFactor}×`}</Typography>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    ...createRowStyle(colors),
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.x2,
    backgroundColor: colors.card,
  },
  slider: { flex: 1, height: TARGET_SIZE.finger },
  speed: {
    minWidth: 60,
    height: TARGET_SIZE.finger,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
    backgroundColor: colors.control,
  },
}));
