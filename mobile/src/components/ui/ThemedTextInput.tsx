import { createContext, use, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import type { TextInputComponent } from '@/device/TextInputComponent';
import { detectScript, getTextStyle } from '@/theme/textStyles';
import { useTheme } from '@/theme/useTheme';

/** A sheet provides its own input, because it moves above the keyboard only for that one. */
export const TextInputContext = createContext<{ Input: TextInputComponent }>({ Input: TextInput });

/** An input with the app's font and colours, which fills the row that it is in. */
export function ThemedTextInput({
  style,
  ...inputProps
}: ComponentProps<TextInputComponent>): ReactNode {
  const { Input } = use(TextInputContext);
  const { colors, scheme } = useTheme();
  // No line height: iOS shifts the text of a single-line input that has one.
  const { fontFamily, fontSize } = getTextStyle(
    'input',
    detectScript(inputProps.value || (inputProps.placeholder ?? '')),
  );
  return (
    <Input
      {...inputProps}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textSubtle}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    // iOS recycles native inputs, and one with no `letterSpacing` keeps that of its previous use.
    letterSpacing: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
