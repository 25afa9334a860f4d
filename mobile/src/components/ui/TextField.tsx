import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { IconButton } from './IconButton';
import { ThemedTextInput } from './ThemedTextInput';
import { Typography } from './Typography';
import { useFieldBoxStyles } from './useFieldBoxStyles';

export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'style' | 'onFocus'> {
  ref?: Ref<TextInput>;
  /** Shown before the text, such as a currency symbol. */
  unit?: string;
  inputStyle?: TextInputProps['style'];
}

export function TextField({
  label,
  hint,
  error,
  unit,
  inputStyle,
  secureTextEntry,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={[boxStyles.box, isFocused && boxStyles.focused, !!error && boxStyles.invalid]}>
        {!!unit && (
          <Typography variant="bodyStrong" color="textSubtle" style={styles.unit}>
            {unit}
          </Typography>
        )}
        <ThemedTextInput
          {...inputProps}
          aria-label={label}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            !!unit && styles.inputAfterUnit,
            inputStyle,
          ]}
        />
        {secureTextEntry && (
          <View style={styles.revealButton}>
            <IconButton
              icon={isRevealed ? 'eye-off' : 'eye'}
              label={t(isRevealed ? 'common.hideText' : 'common.showText')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: SPACE.x4, paddingVertical: SPACE.x3 },
  inputAfterUnit: { paddingLeft: SPACE.x2, paddingRight: SPACE.x1 },
  unit: { marginLeft: SPACE.x3 },
  // Aligns the icon with that of a `PickerField`.
  revealButton: { marginRight: SPACE.x1 },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
