import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/DateField';

const EARLIEST_BIRTH_DATE = '1910-01-01';
const INITIAL_BIRTH_DATE = '2000-01-01';

interface BirthDateFieldProps {
  /** `YYYY-MM-DD`, like `currentDate`. */
  value: string | null;
  currentDate: string;
  error?: string;
  onChange: (birthDate: string) => void;
}

export function BirthDateField({ currentDate, ...fieldProps }: BirthDateFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <DateField
      {...fieldProps}
      label={t('auth.welcome.birthDate')}
      placeholder={t('auth.welcome.chooseDate')}
      hint={t('auth.welcome.birthDateHint')}
      initialDate={INITIAL_BIRTH_DATE}
      minimumDate={EARLIEST_BIRTH_DATE}
      maximumDate={currentDate}
    />
  );
}
