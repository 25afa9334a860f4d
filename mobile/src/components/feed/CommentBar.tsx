import {
  commentTextSchema,
  countCharacters,
  MAX_COMMENT_LENGTH,
  type PostComment,
} from '@kelok/core';
import { useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { ThemedTextInput } from '@/components/ui/ThemedTextInput';
import { Typography } from '@/components/ui/Typography';
import { useSaveCommentMutation } from '@/hooks/queries/useComments';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useErrorToast } from '@/hooks/useErrorText';
import { CORNER, GUTTER, SPACE, TARGET_SIZE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { MentionSuggestions } from './MentionSuggestions';
import { useMentionInput } from './useMentionInput';

export type CommentEdit = Pick<PostComment, 'id' | 'text'>;

interface CommentBarProps {
  postId: string;
  inputRef: RefObject<TextInput | null>;
  /** The edit in progress. The text of a new comment is kept until it ends. */
  edit: CommentEdit | null;
  onEditChange: (edit: CommentEdit | null) => void;
  onAdded: () => void;
}

export function CommentBar(props: CommentBarProps): ReactNode {
  const { postId, inputRef, edit, onEditChange, onAdded } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const showError = useErrorToast();
  const save = useSaveCommentMutation(postId, edit?.id);
  const [newText, setNewText] = useState('');
  const text = edit?.text ?? newText;
  const { inputProps, suggestionProps } = useMentionInput(inputRef, text, (changedText) =>
    edit ? onEditChange({ id: edit.id, text: changedText }) : setNewText(changedText),
  );
  const validText = commentTextSchema.safeParse(text).data;
  const excessCount = countCharacters(text.trim()) - MAX_COMMENT_LENGTH;
  useDiscardGuard(text.trim() !== '');

  function handleSaved(): void {
    if (edit) return onEditChange(null);
    setNewText('');
    onAdded();
  }

  function saveComment(): void {
    if (validText) save.mutate(validText, { onSuccess: handleSaved, onError: showError });
  }

  return (
    <View style={styles.bar}>
      {suggestionProps && <MentionSuggestions {...suggestionProps} />}
      {edit && (
        <View style={styles.editHeader}>
          <Typography variant="captionStrong">{t('feed.comment.edit')}</Typography>
          <ActionButton
            label={t('common.cancel')}
            appearance="link"
            size="compact"
            onPress={() => onEditChange(null)}
          />
        </View>
      )}
      {excessCount > 0 && (
        <Typography role="alert" variant="caption" color="statusError">
          {t('feed.tooLong', { count: excessCount })}
        </Typography>
      )}
      <View style={styles.row}>
        <ThemedTextInput
          {...inputProps}
          ref={inputRef}
          multiline
          // Only while empty: with text, a line count would keep the field from growing.
          numberOfLines={text === '' ? 1 : undefined}
          aria-label={t('feed.comment.own')}
          placeholder={t('feed.comment.placeholder')}
          style={styles.input}
        />
        <IconButton
          icon={edit ? 'check' : 'arrow-up'}
          label={t(edit ? 'common.save' : 'feed.comment.send')}
          appearance="filled"
          isDisabled={!validText || save.isPending}
          onPress={saveComment}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: SPACE.x2,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.x2,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  editHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACE.x2,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.x2 },
  input: {
    minHeight: TARGET_SIZE.finger,
    maxHeight: 120,
    paddingHorizontal: SPACE.x4,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: CORNER.sheet,
    backgroundColor: colors.card,
  },
}));
