import type { AuthoredText } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { GUTTER } from '@/theme/metrics';

import { LinkedText } from './LinkedText';

const PREVIEW_LINE_COUNT = 6;
/** Longer text fills more than `PREVIEW_LINE_COUNT` lines on any phone. */
const PREVIEW_CHARACTER_COUNT = 400;

interface PostTextProps extends Pick<AuthoredText, 'text' | 'mentions'> {
  /** Opens the whole post. When given, a long text is shortened. */
  onOpen: (() => void) | undefined;
  onLongPress: () => void;
}

export function PostText({ text, mentions, onOpen, onLongPress }: PostTextProps): ReactNode {
  const { t } = useTranslation();
  const isLong =
    text.length > PREVIEW_CHARACTER_COUNT || text.split('\n').length > PREVIEW_LINE_COUNT;
  const isShortened = isLong && !!onOpen;
  // As one accessible control it would hide its links. The comment and menu buttons do the same.
  return (
    <Pressable accessible={false} onPress={onOpen} onLongPress={onLongPress} style={styles.text}>
      <LinkedText
        text={text}
        mentions={mentions}
        numberOfLines={isShortened ? PREVIEW_LINE_COUNT : undefined}
      />
      {isShortened && (
        <Typography role="link" variant="bodyStrong" color="textSubtle" onPress={onOpen}>
          {t('feed.readMore')}
        </Typography>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: GUTTER },
});
