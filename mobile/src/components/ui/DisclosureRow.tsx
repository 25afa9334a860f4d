import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface DisclosureRowProps {
  label: string;
  icon: IconName;
  children: ReactNode;
}

/** A row that expands to show `children`. */
export function DisclosureRow({ label, icon, children }: DisclosureRowProps): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.container}>
      <Touchable
        label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <Icon name={icon} size={20} />
        <Typography variant="bodyStrong" style={styles.label}>
          {label}
        </Typography>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textSubtle" />
      </Touchable>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x4,
    minHeight: 56,
    paddingVertical: SPACE.x3,
  },
  label: { flex: 1 },
  content: { gap: SPACE.x3, paddingBottom: SPACE.x4 },
}));
