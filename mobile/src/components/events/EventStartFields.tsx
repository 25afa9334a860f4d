import type { EventFields } from '@kelok/core';
import { addYears } from 'date-fns/addYears';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/DateField';
import { PickerField } from '@/components/ui/PickerField';
import { useServices } from '@/hooks/useAppRuntime';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { formatCalendarDate } from '@/lib/calendarDates';
import { formatDraftTime, getStartTime, type EventDraft } from '@/lib/events/eventForm';

const MAX_LEAD_YEARS = 2;

export function EventStartFields({
  control,
}: {
  control: Control<EventDraft, unknown, EventFields>;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { DateTimePicker } = useServices();
  const nowMs = useNow(60_000);
  const { field: date } = useController({ control, name: 'date', rules: { deps: 'time' } });
  const { field: time, fieldState } = useController({ control, name: 'time' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const startTime = getStartTime({ date: date.value, time: time.value });

  return (
    <>
      <DateField
        label={t('events.date')}
        value={date.value}
        minimumDate={formatCalendarDate(nowMs)}
        maximumDate={formatCalendarDate(addYears(nowMs, MAX_LEAD_YEARS))}
        onChange={date.onChange}
      />
      <PickerField
        label={t('events.time')}
        icon="clock"
        value={formatter.formatDate(startTime, 'time')}
        error={fieldState.error && t('events.errors.event_in_past')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={t('events.time')}
          initialValue={startTime}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(value) => {
            setIsPickerOpen(false);
            time.onChange(formatDraftTime(value));
          }}
        />
      )}
    </>
  );
}
