import { useState, type ReactNode } from 'react';

import { useServices } from '@/hooks/useAppRuntime';
import { useFormatter } from '@/hooks/useFormatter';
import { createLocalDate, formatCalendarDate } from '@/lib/calendarDates';

import type { FieldFrameProps } from './FieldFrame';
import { PickerField } from './PickerField';

/** Every date is `YYYY-MM-DD`. */
interface DateFieldProps extends FieldFrameProps {
  value: string | null;
  placeholder?: string;
  minimumDate: string;
  maximumDate: string;
  /** Where the picker opens while `value` is null; `maximumDate` unless given. */
  initialDate?: string;
  onChange: (date: string) => void;
}

export function DateField({
  value,
  minimumDate,
  maximumDate,
  initialDate = maximumDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const formatter = useFormatter();
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar"
        value={value && formatter.formatDate(createLocalDate(value), 'long')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          title={fieldProps.label}
          initialValue={createLocalDate(value ?? initialDate)}
          minimumDate={createLocalDate(minimumDate)}
          maximumDate={createLocalDate(maximumDate)}
          onCancel={() => setIsOpen(false)}
          onConfirm={(date) => {
            setIsOpen(false);
            onChange(formatCalendarDate(date));
          }}
        />
      )}
    </>
  );
}
