import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TONES } from '@/components/ui/Notice';
import { StatusIcon, type StatusAppearance } from '@/components/ui/StatusCard';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { GUTTER, SPACE } from '@/theme/metrics';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';
import { useTheme } from '@/theme/useTheme';

interface TabBannerProps extends StatusAppearance {
  title: string;
  value: string;
  onPress: () => void;
}

/** A strip above the tab bar that leads to a ride or a check-in in progress. */
export function TabBanner({ icon, tone, title, value, onPress }: TabBannerProps): ReactNode {
  const { colors } = useTheme();
  const titleVariant = useIsNarrowScreen() ? 'captionStrong' : 'bodyStrong';
  const color = tone === 'highlight' ? 'onHighlight' : 'text';
  return (
    <Touchable
      label={`${title}, ${value}`}
      onPress={onPress}
      style={[styles.banner, { backgroundColor: colors[TONES[tone].surface] }]}
    >
      <StatusIcon icon={icon} tone={tone} size={18} />
      <Typography variant={titleVariant} color={color} style={styles.title}>
        {title}
      </Typography>
      <Typography variant="subheading" color={color}>
        {value}
      </Typography>
      <Icon name="chevron-right" color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x2,
    minHeight: 52,
    paddingLeft: GUTTER,
    paddingRight: SPACE.x3,
    paddingVertical: SPACE.x1,
  },
  title: { flex: 1 },
});
