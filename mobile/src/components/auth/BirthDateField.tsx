import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components/ui/PickerField';
import { useServices } from '@/hooks/useAppRuntime';
import { useFormatter } from '@/hooks/useFormatter';

const EARLIEST_BIRTH_DATE = '1910-01-01';
const INITIAL_BIRTH_DATE = '2000-01-01';

interface BirthDateFieldProps {
  /** `YYYY-MM-DD`, like `currentDate`. */
  value: string | null;
  currentDate: string;
  error?: string;
  onChange: (birthDate: string) => void;
}

/** Noon, because the engine and the system can disagree on a zone's past offsets by an hour. */
function createLocalDate(calendarDate: string): Date {
  return parseISO(`${calendarDate}T12:00`);
}

export function BirthDateField({
  value,
  currentDate,
  error,
  onChange,
}: BirthDateFieldProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('auth.welcome.birthDate');
  return (
    <>
      <PickerField
        label={label}
        icon="calendar"
        value={value && formatter.formatDate(createLocalDate(value), 'long')}
        placeholder={t('auth.welcome.chooseDate')}
        hint={t('auth.welcome.birthDateHint')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          initialValue={createLocalDate(value ?? INITIAL_BIRTH_DATE)}
          minimumDate={createLocalDate(EARLIEST_BIRTH_DATE)}
          maximumDate={createLocalDate(currentDate)}
          onCancel={() => setIsOpen(false)}
          onConfirm={(date) => {
            setIsOpen(false);
            onChange(formatISO(date, { representation: 'date' }));
          }}
        />
      )}
    </>
  );
}
