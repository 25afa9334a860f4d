import { GROUP_VISIBILITIES } from '@kelok/core';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormPhotosField } from '@/components/media/FormPhotosField';
import { FormChoiceField } from '@/components/ui/FormChoiceField';
import { FormPage } from '@/components/ui/FormPage';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useEditMutation } from '@/hooks/useEditMutation';
import { useOutboxMutation } from '@/hooks/useOutboxMutation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import {
  createGroupOperation,
  groupDraftSchema,
  updateGroupOperation,
} from '@/lib/groups/groupOperations';
import type { GroupItem } from '@/lib/groups/pendingGroups';
import { navigateBack } from '@/lib/navigateBack';

/** Creates a group, or edits `group`. */
export function GroupForm({ group }: { group?: GroupItem }): ReactNode {
  const { t } = useTranslation();
  const [groupId] = useState(() => group?.id ?? randomUUID());
  const operations = { create: createGroupOperation, update: updateGroupOperation };
  const creation = useOutboxMutation(operations.create, groupId);
  const edit = useEditMutation(operations, groupId);
  const mutation = group ? edit : creation;
  const { control, handleSubmit } = useSchemaForm(groupDraftSchema, {
    name: group?.name ?? '',
    description: group?.description ?? '',
    locationText: group?.locationText ?? '',
    visibility: group?.visibility ?? 'public',
    photos: group?.coverUrl ? [group.coverUrl] : [],
  });
  const releaseGuard = useDiscardGuard(useFormState({ control }).isDirty);

  function showGroup(): void {
    releaseGuard();
    if (group) navigateBack();
    else router.replace(`/group/${groupId}`);
  }

  return (
    <FormPage
      eyebrow={t('common.tabs.groups')}
      title={t(group ? 'groups.form.editTitle' : 'groups.form.newTitle')}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('groups.form.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="locationText"
        label={t('groups.form.location')}
        hint={t('groups.form.locationHint')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="description"
        multiline
        label={t('groups.form.description')}
        placeholder={t('groups.form.descriptionPlaceholder')}
      />
      <FormPhotosField
        control={control}
        name="photos"
        label={t('groups.form.cover')}
        hint={t('groups.form.coverHint')}
        maxCount={1}
      />
      {group?.visibility === 'private' ? (
        <Notice tone="neutral" icon="lock" message={t('groups.form.visibilityHint.private')} />
      ) : (
        <FormChoiceField
          control={control}
          name="visibility"
          label={t('groups.form.visibility')}
          options={GROUP_VISIBILITIES}
          getOptionLabel={(option) => t(`groups.visibility.${option}`)}
          getOptionHint={(option) => t(`groups.form.visibilityHint.${option}`)}
        />
      )}
      <SubmitButton
        label={t(group ? 'common.save' : 'groups.form.create')}
        mutation={mutation}
        onPress={handleSubmit((draft) =>
          mutation.mutate({ groupId, draft }, { onSuccess: showGroup }),
        )}
      />
    </FormPage>
  );
}
