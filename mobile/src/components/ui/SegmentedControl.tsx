import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER, SPACE, TARGET_SIZE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { RadioGroup, type ChoiceProps } from './RadioGroup';
import { Typography } from './Typography';

const TRACK_PADDING = 3;

export function SegmentedControl<Option extends string | number>(
  props: ChoiceProps<Option>,
): ReactNode {
  const styles = useStyles();
  return (
    <RadioGroup
      {...props}
      style={styles.track}
      optionStyle={styles.target}
      renderOption={(optionLabel, isSelected) => (
        <View style={[styles.segment, isSelected && styles.selected]}>
          <Typography
            variant="captionStrong"
            align="center"
            color={isSelected ? 'onAction' : 'textSubtle'}
          >
            {optionLabel}
          </Typography>
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: CORNER.control,
    backgroundColor: colors.control,
  },
  // A segment is at least as wide as its label, and moves to a second row if that does not fit.
  target: { flexGrow: 1, flexShrink: 1, minWidth: TARGET_SIZE.finger },
  segment: {
    minHeight: TARGET_SIZE.finger,
    justifyContent: 'center',
    paddingHorizontal: SPACE.x1,
    borderRadius: CORNER.control - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.action },
}));
