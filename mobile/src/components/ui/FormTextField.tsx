import type { ReactNode } from 'react';
import {
  Controller,
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown when the text does not match the schema's pattern or format. */
  formatError?: string;
  /** Says what the field accepts, whichever rule the text broke. */
  errorText?: string;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  formatError,
  errorText,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();

  function getErrorText(error: FieldError | undefined): string | undefined {
    if (error && errorText) return errorText;
    if (error?.type === 'invalid_format') return formatError ?? error.message;
    // A schema's own message is technical English for API clients.
    return error?.type === 'custom' ? t('common.validation.invalid') : error?.message;
  }

  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <TextField
          {...fieldProps}
          ref={ref}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          error={getErrorText(fieldState.error)}
        />
      )}
    />
  );
}
