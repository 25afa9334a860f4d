import type { ReactNode } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

const MAX_INPUT_LENGTH = 16;

interface NumberFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Says what the field accepts, whichever rule the text broke. */
  errorText: string;
}

export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  errorText,
  ...fieldProps
}: NumberFieldProps<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <TextField
          {...fieldProps}
          ref={ref}
          inputMode="numeric"
          maxLength={MAX_INPUT_LENGTH}
          selectTextOnFocus
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          error={fieldState.error && errorText}
        />
      )}
    />
  );
}
