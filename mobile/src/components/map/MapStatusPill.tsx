import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import type { ColorRole } from '@/theme/colors';
import { CORNER, FLOATING_SHADOW, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

interface MapStatusPillProps {
  icon: IconName;
  label: string;
  color: ColorRole;
}

export function MapStatusPill({ icon, label, color }: MapStatusPillProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.pill}>
      <Icon name={icon} size={15} color={color} />
      <Typography variant="captionStrong" color={color} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACE.x3,
    paddingVertical: SPACE.x2,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: CORNER.sheet,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  label: { flexShrink: 1 },
}));
