import type { EventFields } from '@kelok/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChoiceField } from '@/components/ui/FormChoiceField';
import { FormPage } from '@/components/ui/FormPage';
import { FormTextField } from '@/components/ui/FormTextField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useServices } from '@/hooks/useAppRuntime';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import {
  convertToDraft,
  createEmptyDraft,
  createEventFormSchema,
  EVENT_KINDS,
} from '@/lib/events/eventForm';

import { EventStartFields } from './EventStartFields';
import { MeetingPinField } from './MeetingPinField';

interface EventFormProps {
  groupName: string;
  /** Absent for a new event. */
  savedFields?: EventFields;
  saveFields: (fields: EventFields) => Promise<void>;
  onSaved: () => void;
}

export function EventForm({
  groupName,
  savedFields,
  saveFields,
  onSaved,
}: EventFormProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [draft] = useState(() =>
    savedFields ? convertToDraft(savedFields) : createEmptyDraft(clock.now()),
  );
  const { control, handleSubmit } = useSchemaForm(
    createEventFormSchema(clock, savedFields?.startsAt),
    draft,
  );
  const releaseGuard = useDiscardGuard(useFormState({ control }).isDirty);
  const save = useMutation({
    mutationFn: saveFields,
    onSuccess() {
      releaseGuard();
      onSaved();
    },
  });

  return (
    <FormPage eyebrow={groupName} title={t(savedFields ? 'events.edit' : 'events.plan')}>
      <FormChoiceField
        control={control}
        name="kind"
        label={t('events.form.kind')}
        options={EVENT_KINDS}
        getOptionLabel={(kind) => t(`events.kinds.${kind}`)}
        getOptionHint={(kind) => t(`events.form.kindHints.${kind}`)}
      />
      <FormTextField control={control} name="title" label={t('events.form.title')} />
      <EventStartFields control={control} />
      <MeetingPinField control={control} />
      <FormTextField
        control={control}
        name="meetText"
        label={t('events.form.meetText')}
        hint={t('events.form.meetTextHint')}
        multiline
      />
      <SubmitButton
        label={t(savedFields ? 'common.save' : 'events.form.publish')}
        mutation={save}
        onPress={handleSubmit((fields) => save.mutate(fields))}
      />
    </FormPage>
  );
}
