import { countCharacters, MAX_POST_LENGTH, postTextSchema } from '@kelok/core';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { PhotosField } from '@/components/media/PhotosField';
import { ActionButton } from '@/components/ui/ActionButton';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { FormPage } from '@/components/ui/FormPage';
import { TextField } from '@/components/ui/TextField';
import { useFormatter } from '@/hooks/useFormatter';
import { isPostDraftEmpty, type PostDraft } from '@/lib/feed/postDraft';
import { useIsPreparingPhotos } from '@/store/photoPickerStore';
import { SPACE } from '@/theme/metrics';

import { MentionSuggestions } from './MentionSuggestions';
import { RideField } from './RideField';
import { useMentionInput } from './useMentionInput';

interface PostFormProps {
  title: string;
  submitLabel: string;
  draft: PostDraft;
  /** Receives only the changed fields, because picked photos arrive while the rider keeps typing. */
  onChange: (changes: Partial<PostDraft>) => void;
  mutation: { error: Error | null; isPending: boolean; isSuccess: boolean };
  onSubmit: () => void;
  /** Shown above the text. */
  groupField?: ReactNode;
  /** Shown beneath the fields. */
  children?: ReactNode;
}

export function PostForm(props: PostFormProps): ReactNode {
  const { title, submitLabel, draft, onChange, mutation, onSubmit, groupField, children } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isPreparingPhotos = useIsPreparingPhotos();
  const inputRef = useRef<TextInput>(null);
  const { inputProps, suggestionProps } = useMentionInput(inputRef, draft.text, (text) =>
    onChange({ text }),
  );
  const length = countCharacters(draft.text.trim());
  const counter = `${formatter.formatNumber(length)}/${formatter.formatNumber(MAX_POST_LENGTH)}`;
  const audience = t(
    draft.group?.visibility === 'private'
      ? 'groups.picker.privateAudience'
      : 'feed.composer.audience',
  );
  const isTextValid = postTextSchema.safeParse(draft.text).success;
  const textError =
    length > MAX_POST_LENGTH
      ? t('feed.tooLong', { count: length - MAX_POST_LENGTH })
      : t('common.validation.invalid');

  // In the header, where the keyboard cannot cover it.
  const submitButton = (
    <ActionButton
      label={submitLabel}
      size="compact"
      isBusy={mutation.isPending}
      isDisabled={
        !isTextValid || isPostDraftEmpty(draft) || isPreparingPhotos || mutation.isSuccess
      }
      onPress={onSubmit}
      style={styles.submit}
    />
  );
  return (
    <FormPage eyebrow={t('common.tabs.feed')} title={title} actions={submitButton}>
      {mutation.error && <ErrorNotice error={mutation.error} />}
      {groupField}
      <TextField
        {...inputProps}
        ref={inputRef}
        multiline
        label={t('feed.post.own')}
        placeholder={t('feed.composer.placeholder')}
        hint={`${audience} · ${counter}`}
        error={isTextValid ? undefined : textError}
      />
      {suggestionProps && <MentionSuggestions {...suggestionProps} />}
      <PhotosField
        label={t('feed.composer.photos')}
        photos={draft.photos}
        onChange={(photos) => onChange({ photos })}
      />
      <RideField rideId={draft.rideId} onChange={(rideId) => onChange({ rideId })} />
      {children}
    </FormPage>
  );
}

const styles = StyleSheet.create({
  submit: { minWidth: 80, marginRight: SPACE.x2 },
});
