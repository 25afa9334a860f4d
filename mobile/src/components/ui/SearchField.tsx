import { MAX_SEARCH_TEXT_LENGTH } from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { ThemedTextInput } from './ThemedTextInput';
import { useFieldBoxStyles } from './useFieldBoxStyles';

export const SEARCH_FIELD_HEIGHT = 48;

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Pass `value` through `useDebouncedValue` before it reaches a query. */
export function SearchField({ label, style, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[boxStyles.box, isFocused && boxStyles.focused, styles.box, style]}>
      <Icon name="search" size={18} color="textSubtle" />
      <ThemedTextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        numberOfLines={1}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="x"
          label={t('filters.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: SEARCH_FIELD_HEIGHT, paddingLeft: SPACE.x3 },
  input: { padding: SPACE.x2 },
});
