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
import { ComposerInput } from '@/components/ui/ComposerInput';
import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { useSaveCommentMutation } from '@/hooks/queries/useComments';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useErrorToast } from '@/hooks/useErrorText';
import { GUTTER, SPACE } from '@/theme/metrics';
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
  useDiscardGuard(edit !== null || newText.trim() !== '');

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
          <Typography variant="captionStrong" style={styles.editTitle}>
            {t('feed.comment.edit')}
          </Typography>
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
        <ComposerInput
          {...inputProps}
          ref={inputRef}
          aria-label={t('feed.comment.own')}
          placeholder={t('feed.comment.placeholder')}
          isInvalid={excessCount > 0}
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
    marginVertical: -SPACE.x2,
  },
  editTitle: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.x2 },
}));
