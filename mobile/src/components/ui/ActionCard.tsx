import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { CORNER, GUTTER, SPACE } from '@/theme/metrics';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';
import { createThemedStyles } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ActionCardProps {
  eyebrow: string;
  title: string;
  icon: IconName;
  onPress: () => void;
  /** Shown beneath the title. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The ink-filled card that carries a screen's main action. */
export function ActionCard({
  eyebrow,
  title,
  icon,
  onPress,
  children,
  style,
}: ActionCardProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  return (
    <Touchable label={title} onPress={() => onPress()} style={[styles.card, style]}>
      <View style={styles.text}>
        <Typography variant="label" color="onInkSubtle">
          {eyebrow}
        </Typography>
        <Typography variant={isNarrow ? 'smallHeading' : 'heading'} color="onInk">
          {title}
        </Typography>
        {children}
      </View>
      <View style={styles.circle}>
        <Icon name={icon} size={26} color="onHighlight" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x3,
    padding: GUTTER,
    borderRadius: CORNER.card,
    backgroundColor: colors.ink,
  },
  text: { flex: 1, gap: 2 },
  circle: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
    backgroundColor: colors.highlight,
  },
}));
