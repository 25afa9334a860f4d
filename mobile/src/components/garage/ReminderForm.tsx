import {
  findLastService,
  MAX_INTERVAL_KM,
  MAX_INTERVAL_MONTHS,
  REMINDER_PRESETS,
  SERVICE_KINDS,
  type Reminder,
  type ReminderFields,
  type ServiceKind,
} from '@kelok/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';

import { ActionButton } from '@/components/ui/ActionButton';
import { FormPage } from '@/components/ui/FormPage';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Typography } from '@/components/ui/Typography';
import { useNow } from '@/hooks/useNow';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatCalendarDate } from '@/lib/calendarDates';
import { formatMotorcycleName, type GarageMotorcycle } from '@/lib/garage/garageChanges';
import { reminderFormSchema } from '@/lib/garage/garageFormSchemas';
import { SPACE } from '@/theme/metrics';

import { NumberField } from './NumberField';
import { ServiceFields } from './ServiceFields';
import { useGarageForm } from './useGarageForm';
import { useGarageTexts } from './useGarageTexts';

function findUnusedKind({ reminders }: GarageMotorcycle): ServiceKind {
  return (
    SERVICE_KINDS.find((kind) => reminders.every((reminder) => reminder.kind !== kind)) ?? 'other'
  );
}

/** The reminder starts from the last such service in the log, or else from today. */
function createPresetReminder(
  kind: ServiceKind,
  motorcycle: GarageMotorcycle,
  nowMs: number,
): ReminderFields {
  const work = { kind, description: '' };
  const { date = formatCalendarDate(nowMs), odometerKm = Math.floor(motorcycle.odometerKm) } =
    findLastService(work, motorcycle.latestEntries) ?? {};
  return { ...work, ...REMINDER_PRESETS[kind], date, odometerKm };
}

function applyLastService(reminder: Reminder, { latestEntries }: GarageMotorcycle): ReminderFields {
  const { date, odometerKm } = findLastService(reminder, [reminder, ...latestEntries]) ?? reminder;
  return { ...reminder, date, odometerKm };
}

function createFormValues(fields: ReminderFields): z.input<typeof reminderFormSchema> {
  return {
    ...fields,
    odometerKm: String(fields.odometerKm),
    intervalKm: String(fields.intervalKm ?? ''),
    intervalMonths: String(fields.intervalMonths ?? ''),
  };
}

interface ReminderFormProps {
  motorcycle: GarageMotorcycle;
  /** Edits this reminder; without it, adds one. */
  reminderId?: string;
}

export function ReminderForm({ motorcycle, reminderId }: ReminderFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useGarageTexts();
  const nowMs = useNow(60_000);
  const [id] = useState(() => reminderId ?? randomUUID());
  const reminder = motorcycle.reminders.find((candidate) => candidate.id === reminderId);
  const initialFields = reminder
    ? applyLastService(reminder, motorcycle)
    : createPresetReminder(findUnusedKind(motorcycle), motorcycle, nowMs);
  const form = useSchemaForm(reminderFormSchema, createFormValues(initialFields));
  const { control, handleSubmit, reset } = form;
  const { mutation, submitChanges, confirmDeletion } = useGarageForm(
    motorcycle.id,
    useFormState({ control }).isDirty,
  );

  function applyPreset(kind: ServiceKind): void {
    reset(createFormValues(createPresetReminder(kind, motorcycle, nowMs)), {
      keepDefaultValues: true,
    });
  }

  return (
    <FormPage
      eyebrow={formatMotorcycleName(motorcycle)}
      title={t(reminderId ? 'garage.reminder.edit' : 'garage.reminder.add')}
    >
      <FormProvider {...form}>
        <ServiceFields form="reminder" onKindChange={applyPreset}>
          <View style={styles.intervals}>
            <View style={styles.interval}>
              <NumberField
                control={control}
                name="intervalKm"
                label={t('garage.reminder.intervalKm')}
                errorText={t('garage.reminder.intervalKmError', {
                  maximum: formatDistance(MAX_INTERVAL_KM),
                })}
              />
            </View>
            <View style={styles.interval}>
              <NumberField
                control={control}
                name="intervalMonths"
                label={t('garage.reminder.intervalMonths')}
                errorText={t('garage.reminder.intervalMonthsError', {
                  maximum: MAX_INTERVAL_MONTHS,
                })}
              />
            </View>
          </View>
          <Typography variant="caption" color="textSubtle" style={styles.hint}>
            {t('garage.reminder.intervalHint')}
          </Typography>
        </ServiceFields>
      </FormProvider>
      <SubmitButton
        label={t('common.save')}
        mutation={mutation}
        onPress={handleSubmit((fields) =>
          submitChanges([{ type: 'saveReminder', reminder: { ...fields, id } }]),
        )}
      />
      {!!reminderId && (
        <ActionButton
          label={t('common.delete')}
          appearance="destructiveLink"
          onPress={() =>
            confirmDeletion(t('garage.reminder.deleteTitle'), {
              type: 'deleteReminder',
              reminderId,
            })
          }
        />
      )}
    </FormPage>
  );
}

const styles = StyleSheet.create({
  intervals: { flexDirection: 'row', gap: SPACE.x3 },
  interval: { flex: 1 },
  hint: { marginTop: -10 },
});
