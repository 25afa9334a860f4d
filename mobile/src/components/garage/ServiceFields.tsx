import { SERVICE_KINDS, type ServiceKind } from '@kelok/core';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/DateField';
import { ChipsField } from '@/components/ui/FilterChips';
import { FormTextField } from '@/components/ui/FormTextField';
import { useNow } from '@/hooks/useNow';
import { formatCalendarDate } from '@/lib/calendarDates';
import type { ServiceFormValues } from '@/lib/garage/garageFormSchemas';

import { NumberField } from './NumberField';

const EARLIEST_SERVICE_DATE = '1970-01-01';

interface ServiceFieldsProps {
  /** Selects the labels, and whether a preset kind takes details. */
  form: 'entry' | 'reminder';
  onKindChange?: (kind: ServiceKind) => void;
  /** Fields between the work and its date. */
  children?: ReactNode;
}

/** The fields that service entries and reminders share. It needs a `FormProvider`. */
export function ServiceFields({ form, onKindChange, children }: ServiceFieldsProps): ReactNode {
  const { t } = useTranslation();
  const currentDate = formatCalendarDate(useNow(60_000));
  const { control } = useFormContext<ServiceFormValues>();
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const { value: date, onChange: setDate } = useController({ control, name: 'date' }).field;
  return (
    <>
      <ChipsField
        label={t('garage.form.work')}
        options={SERVICE_KINDS}
        getOptionLabel={(option) => t(`garage.kinds.${option}`)}
        value={kind}
        onChange={(option) => {
          setKind(option);
          if (option !== kind) onKindChange?.(option);
        }}
      />
      {(kind === 'other' || form === 'entry') && (
        <FormTextField
          control={control}
          name="description"
          label={t(kind === 'other' ? 'garage.form.workName' : 'garage.form.details')}
        />
      )}
      {children}
      <DateField
        label={t(`garage.${form}.date`)}
        value={date}
        minimumDate={EARLIEST_SERVICE_DATE}
        maximumDate={currentDate}
        onChange={setDate}
      />
      <NumberField
        control={control}
        name="odometerKm"
        label={t(`garage.${form}.odometer`)}
        errorText={t('garage.form.odometerError')}
      />
    </>
  );
}
