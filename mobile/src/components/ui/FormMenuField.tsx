import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { MenuField } from './MenuField';
import type { ChoiceProps } from './RadioGroup';

interface FormMenuFieldProps<Values extends FieldValues, Output, Option> extends Omit<
  ChoiceProps<Option>,
  'value' | 'onChange'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, NoInfer<Option>>;
  hint?: string;
}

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
  const items = options.map((option) => ({
    label: getOptionLabel(option),
    isSelected: option === value,
    onPress: () => onChange(option),
  }));
  return <MenuField label={label} hint={hint} value={getOptionLabel(value)} items={items} />;
}
