import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Heading } from '@/components/ui/Heading';
import { Typography } from '@/components/ui/Typography';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

interface ArchiveCardProps {
  label: string;
  title: string;
  caption: string;
  error?: Error | null;
  /** The main action, or the progress of one. */
  children: ReactNode;
}

export function ArchiveCard({
  label,
  title,
  caption,
  error,
  children,
}: ArchiveCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View aria-live="polite" style={styles.card}>
        <Typography variant="label" color="onInkSubtle">
          {label}
        </Typography>
        <Heading color="onInk">{title}</Heading>
        <Typography variant="caption" color="onInkSubtle">
          {caption}
        </Typography>
        <View style={styles.action}>{children}</View>
      </View>
      {error && <ErrorNotice error={error} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACE.x3, paddingHorizontal: GUTTER, paddingTop: SPACE.x4 },
  card: { gap: SPACE.x1, padding: GUTTER, borderRadius: CORNER.card, backgroundColor: colors.ink },
  action: { minHeight: 52, justifyContent: 'center', gap: SPACE.x2, marginTop: SPACE.x3 },
}));
