import { tokenizeText, type AuthoredText, type TextToken } from '@kelok/core';
import type { ReactNode } from 'react';

import { Typography } from '@/components/ui/Typography';
import { openTag } from '@/lib/feed/openTag';
import { openRiderProfile } from '@/lib/riders/openRiderProfile';
import { detectScript, getTextStyle } from '@/theme/textStyles';

interface LinkedTextProps extends Pick<AuthoredText, 'text' | 'mentions'> {
  numberOfLines?: number;
}

/** A rider's text, in which each hashtag and each mention of a known rider is a link. */
export function LinkedText({ text, mentions, numberOfLines }: LinkedTextProps): ReactNode {
  // Spans in different scripts would otherwise give their lines different heights.
  const lineStyle = { lineHeight: getTextStyle('body', detectScript(text)).lineHeight };

  function getLinkAction({ type, value }: TextToken): (() => void) | undefined {
    if (type === 'hashtag') return () => openTag(value);
    const rider = mentions.find(({ username }) => username === value);
    return rider && (() => openRiderProfile(rider.id));
  }

  return (
    <Typography numberOfLines={numberOfLines} style={lineStyle}>
      {tokenizeText(text).map((token, index) => {
        const openLink = getLinkAction(token);
        if (!openLink) return token.text;
        return (
          <Typography
            key={index}
            role="link"
            variant="bodyStrong"
            color="accent"
            onPress={openLink}
            style={lineStyle}
          >
            {token.text}
          </Typography>
        );
      })}
    </Typography>
  );
}
