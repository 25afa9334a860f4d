import type { ComponentProps, ReactNode } from 'react';

import { CORNER, SPACE, TARGET_SIZE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { ThemedTextInput } from './ThemedTextInput';

interface ComposerInputProps extends ComponentProps<typeof ThemedTextInput> {
  isInvalid: boolean;
}

/** The rounded field of a message or comment bar. It grows with its text. */
export function ComposerInput({ isInvalid, style, ...inputProps }: ComposerInputProps): ReactNode {
  const styles = useStyles();
  return (
    <ThemedTextInput
      {...inputProps}
      multiline
      style={[styles.input, isInvalid && styles.invalidInput, style]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: TARGET_SIZE.finger,
    maxHeight: 132,
    paddingHorizontal: SPACE.x4,
    // iOS gives a multiline input a top padding of its own, which paddingVertical does not replace.
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: CORNER.sheet,
    backgroundColor: colors.card,
  },
  invalidInput: { borderColor: colors.statusError },
}));
