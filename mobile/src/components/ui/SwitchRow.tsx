import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { CORNER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { createRowStyle } from './createRowStyle';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, so that it is one large target and one item for a screen reader. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Typography variant="bodyStrong">{label}</Typography>
        {!!description && (
          <Typography variant="caption" color="textSubtle">
            {description}
          </Typography>
        )}
      </View>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { ...createRowStyle(colors), gap: SPACE.x4, minHeight: 56 },
  text: { flex: 1 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: CORNER.pill,
    backgroundColor: colors.controlBorder,
  },
  activeTrack: { backgroundColor: colors.action },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: CORNER.pill,
    backgroundColor: colors.onAction,
  },
}));
