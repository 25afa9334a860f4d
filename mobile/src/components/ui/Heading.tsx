import type { ComponentProps, ReactNode } from 'react';

import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';

import { Typography } from './Typography';

/** The title of a page, dialog or state. On a narrow screen, `smallHeading` replaces `variant`. */
export function Heading({
  variant = 'heading',
  ...textProps
}: ComponentProps<typeof Typography>): ReactNode {
  const isNarrow = useIsNarrowScreen();
  return <Typography {...textProps} role="heading" variant={isNarrow ? 'smallHeading' : variant} />;
}
