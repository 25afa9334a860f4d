import { useState, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { MenuSheet } from './MenuSheet';
import { PickerField } from './PickerField';
import type { ChoiceProps } from './SegmentedControl';

interface FormMenuFieldProps<Values extends FieldValues, Output, Option> extends Omit<
  ChoiceProps<Option>,
  'value' | 'onChange'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, NoInfer<Option>>;
  hint?: string;
}

/** A choice among more options than a segmented control holds. */
export function FormMenuField<Values extends FieldValues, Output, Option extends string>({
  control,
  name,
  label,
  hint,
  options,
  getOptionLabel,
}: FormMenuFieldProps<Values, Output, Option>): ReactNode {
  const {
    field: { value, onChange },
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const items = options.map((option) => ({
    label: getOptionLabel(option),
    isSelected: option === value,
    onPress: () => onChange(option),
  }));
  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        icon="chevron-down"
        value={getOptionLabel(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title={label} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
