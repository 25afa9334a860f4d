import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

interface RouteHeadingProps {
  eyebrow: string;
  title: string;
  badges: ReactNode;
  children?: ReactNode;
}

export function RouteHeading({ eyebrow, title, badges, children }: RouteHeadingProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View>
        <Typography variant="eyebrow" color="accent">
          {eyebrow}
        </Typography>
        <Typography variant="heading" role="heading">
          {title}
        </Typography>
      </View>
      <View style={styles.badges}>{badges}</View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: {
    gap: SPACE.x2,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.x4,
    borderBottomWidth: 2,
    borderBottomColor: colors.divider,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.x2 },
}));
