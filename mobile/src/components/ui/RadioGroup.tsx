import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from './Touchable';

export interface ChoiceProps<Option> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option[];
  getOptionLabel: (option: Option) => string;
  value: Option;
  onChange: (option: Option) => void;
}

interface RadioGroupProps<Option> extends Omit<ChoiceProps<Option>, 'value'> {
  /** No option is selected if `options` does not include it. */
  value: NoInfer<Option> | null;
  renderOption: (optionLabel: string, isSelected: boolean) => ReactNode;
  style: StyleProp<ViewStyle>;
  optionStyle: StyleProp<ViewStyle>;
}

/** The behaviour and accessibility of a single choice; the caller draws the options. */
export function RadioGroup<Option extends string | number | null>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
  renderOption,
  style,
  optionStyle,
}: RadioGroupProps<Option>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map((option) => (
        <Touchable
          key={String(option)}
          role="radio"
          label={getOptionLabel(option)}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={optionStyle}
        >
          {renderOption(getOptionLabel(option), option === value)}
        </Touchable>
      ))}
    </View>
  );
}
