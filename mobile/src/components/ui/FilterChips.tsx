import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { CORNER, GUTTER, SPACE, TARGET_SIZE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { FieldFrame } from './FieldFrame';
import { RadioGroup, type ChoiceProps } from './RadioGroup';
import { Typography } from './Typography';

/** Null stands for "all". */
type ChipOption = string | number | null;

function ChipGroup<Option extends ChipOption>(props: ChoiceProps<Option>): ReactNode {
  const styles = useStyles();
  return (
    <RadioGroup
      {...props}
      style={styles.group}
      optionStyle={styles.target}
      renderOption={(optionLabel, isSelected) => (
        <View style={[styles.chip, isSelected && styles.selected]}>
          <Typography variant="captionStrong" color={isSelected ? 'onAction' : 'text'}>
            {optionLabel}
          </Typography>
        </View>
      )}
    />
  );
}

/** One row that scrolls from edge to edge of the screen; it has its own gutters. */
export function FilterChips<Option extends ChipOption>(props: ChoiceProps<Option>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      <ChipGroup {...props} />
    </ScrollView>
  );
}

/** Chips that wrap beneath a label, for a sheet or a form. */
export function ChipsField<Option extends ChipOption>(props: ChoiceProps<Option>): ReactNode {
  return (
    <FieldFrame label={props.label}>
      <ChipGroup {...props} />
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { paddingHorizontal: GUTTER },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.x2 },
  target: { minHeight: TARGET_SIZE.finger, paddingVertical: 3 },
  chip: {
    flexGrow: 1,
    minWidth: TARGET_SIZE.finger,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: CORNER.pill,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
}));
