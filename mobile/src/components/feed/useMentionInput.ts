import { completeMention, findPartialMention } from '@kelok/core';
import { useState, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { MentionSuggestionsProps } from './MentionSuggestions';

interface MentionInput {
  inputProps: Pick<TextInputProps, 'value' | 'onChangeText' | 'onSelectionChange'>;
  /** Null unless the caret is in a mention. */
  suggestionProps: MentionSuggestionsProps | null;
}

export function useMentionInput(
  inputRef: RefObject<TextInput | null>,
  text: string,
  onChangeText: (text: string) => void,
): MentionInput {
  const [caretIndex, setCaretIndex] = useState(0);
  const mention = findPartialMention(text, caretIndex);
  return {
    inputProps: {
      value: text,
      onChangeText,
      onSelectionChange: ({ nativeEvent }) => setCaretIndex(nativeEvent.selection.end),
    },
    suggestionProps: mention && {
      prefix: mention.prefix,
      onSelect(username) {
        onChangeText(completeMention(text, mention, username));
        setCaretIndex(mention.startIndex + `@${username} `.length);
        inputRef.current?.focus();
      },
    },
  };
}
