import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Typography } from './Typography';

interface AvatarProps {
  username: string;
  size: number;
}

export function Avatar({ username, size }: AvatarProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Typography
        variant="subheading"
        color="highlight"
        allowFontScaling={false}
        style={{ fontSize: size * 0.45, lineHeight: size * 0.7 }}
      >
        {username.charAt(0).toUpperCase()}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CORNER.pill,
    backgroundColor: colors.ink,
  },
}));
