import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';

const MAX_INPUT_LENGTH = 16;

export function NumberField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output> & { errorText: string },
): ReactNode {
  return (
    <FormTextField {...props} inputMode="numeric" maxLength={MAX_INPUT_LENGTH} selectTextOnFocus />
  );
}
