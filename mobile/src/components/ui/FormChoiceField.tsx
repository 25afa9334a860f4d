import type { ReactNode } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { FieldFrame } from './FieldFrame';
import type { ChoiceProps } from './RadioGroup';
import { SegmentedControl } from './SegmentedControl';

interface FormChoiceFieldProps<Values extends FieldValues, Output, Option> extends Omit<
  ChoiceProps<Option>,
  'value' | 'onChange'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, NoInfer<Option>>;
  getOptionHint?: (option: Option) => string;
}

export function FormChoiceField<Values extends FieldValues, Output, Option extends string>({
  control,
  name,
  getOptionHint,
  ...choiceProps
}: FormChoiceFieldProps<Values, Output, Option>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, onChange } }) => (
        <FieldFrame label={choiceProps.label} hint={getOptionHint?.(value)}>
          <SegmentedControl {...choiceProps} value={value} onChange={onChange} />
        </FieldFrame>
      )}
    />
  );
}
