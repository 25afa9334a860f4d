import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER, GUTTER, SPACE } from '@/theme/metrics';
import { useIsShortScreen } from '@/theme/useIsShortScreen';
import { createThemedStyles } from '@/theme/useTheme';

import { ActionButton } from './ActionButton';
import { Heading } from './Heading';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface StatusMessageProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Stands in place of content that is empty, failed, denied or gone, and offers one next step. */
export function StatusMessage({ icon, title, message, action }: StatusMessageProps): ReactNode {
  const styles = useStyles();
  // The compact form keeps the action clear of a tab's floating button.
  const isShort = useIsShortScreen();
  return (
    <View style={[styles.container, isShort && styles.compactContainer]}>
      <View style={[styles.iconTile, isShort && styles.compactIconTile]}>
        <Icon name={icon} size={isShort ? 22 : 26} color="highlight" />
      </View>
      <Heading align="center">{title}</Heading>
      <Typography color="textSubtle" align="center" style={styles.message}>
        {message}
      </Typography>
      {action && <ActionButton {...action} appearance="outlined" style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.x1,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.x8,
  },
  compactContainer: { paddingVertical: SPACE.x2 },
  iconTile: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.x3,
    borderRadius: CORNER.card,
    backgroundColor: colors.ink,
  },
  compactIconTile: { width: 44, height: 44, marginBottom: SPACE.x1, borderRadius: CORNER.control },
  message: { maxWidth: 300 },
  action: { minWidth: 140, marginTop: SPACE.x4, paddingHorizontal: SPACE.x6 },
}));
