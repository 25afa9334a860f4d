import type { AuthoredText } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { OutboxFailureNotice } from '@/components/outbox/OutboxFailureNotice';
import { Notice } from '@/components/ui/Notice';
import type { OutboxEntry } from '@/lib/outbox/outboxEntry';

interface ContentNoticeProps {
  content: AuthoredText;
  entry: OutboxEntry | undefined;
  style: StyleProp<ViewStyle>;
}

/** Tells an author why others cannot see a post or a comment. Renders nothing when they can. */
export function ContentNotice({ content, entry, style }: ContentNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (entry?.failure) {
    return (
      <View style={style}>
        <OutboxFailureNotice entry={entry} />
      </View>
    );
  }
  if (!content.hidden) return null;

  const state = content.isRemoved ? 'removed' : 'underReview';
  return (
    <Notice
      tone="warning"
      icon="eye-off"
      title={t(`feed.${state}.title`)}
      message={t(`feed.${state}.message`)}
      style={style}
    />
  );
}
