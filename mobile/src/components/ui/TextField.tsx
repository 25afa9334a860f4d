import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { SPACE } from '@/theme/metrics';
import { detectScript, getTextStyle } from '@/theme/textStyles';
import { useTheme } from '@/theme/useTheme';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { IconButton } from './IconButton';
import { useFieldBoxStyles } from './useFieldBoxStyles';

export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'style' | 'onFocus'> {
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  secureTextEntry,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  // No line height: iOS shifts the text of a single-line input that has one.
  const { fontFamily, fontSize } = getTextStyle(
    'input',
    detectScript(inputProps.value || (inputProps.placeholder ?? '')),
  );

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={[boxStyles.box, isFocused && boxStyles.focused, !!error && boxStyles.invalid]}>
        <TextInput
          {...inputProps}
          aria-label={label}
          secureTextEntry={secureTextEntry && !isRevealed}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textSubtle}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { fontFamily, fontSize, color: colors.text },
          ]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={t(isRevealed ? 'common.hideText' : 'common.showText')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: SPACE.x4,
    paddingVertical: SPACE.x3,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
