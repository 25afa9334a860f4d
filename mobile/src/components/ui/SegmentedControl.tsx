import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER, SPACE, TARGET_SIZE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface ChoiceProps<Option> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option[];
  getOptionLabel: (option: Option) => string;
  value: Option;
  onChange: (option: Option) => void;
}

export function SegmentedControl<Option extends string | number>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: ChoiceProps<Option>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          label={getOptionLabel(option)}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <Typography
            variant="captionStrong"
            align="center"
            color={option === value ? 'onAction' : 'textSubtle'}
          >
            {getOptionLabel(option)}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: CORNER.control,
    backgroundColor: colors.control,
  },
  // A segment is at least as wide as its label, and moves to a second row if that does not fit.
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TARGET_SIZE.finger,
    justifyContent: 'center',
    paddingHorizontal: SPACE.x1,
    borderRadius: CORNER.control - 3,
  },
  selected: { backgroundColor: colors.action },
}));
