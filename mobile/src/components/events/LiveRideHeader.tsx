import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { SosButton } from '@/components/safety/SosButton';
import { BackButton } from '@/components/ui/BackButton';
import { Typography } from '@/components/ui/Typography';
import { useAccountRuntime } from '@/hooks/useAccount';
import { SPACE } from '@/theme/metrics';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';
import { createThemedStyles } from '@/theme/useTheme';

const STATUS_COLORS = {
  sharing: 'statusOk',
  hidden: 'accent',
  notSharing: 'accent',
  reconnecting: 'textSubtle',
} as const;

export function LiveRideHeader({
  title,
  connectedStatus,
}: {
  title: string;
  connectedStatus: 'sharing' | 'hidden' | 'notSharing';
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const { isConnected } = useStore(useAccountRuntime().realtime.store);
  const status = isConnected ? connectedStatus : 'reconnecting';

  return (
    <View style={styles.header}>
      <BackButton size="glove" />
      <View style={styles.titles}>
        <Typography
          variant="eyebrow"
          color={STATUS_COLORS[status]}
          aria-live="polite"
          numberOfLines={2}
        >
          {t(`events.live.${status}`)}
        </Typography>
        <Typography
          variant={isNarrow ? 'subheading' : 'smallFigure'}
          role="heading"
          numberOfLines={1}
        >
          {title}
        </Typography>
      </View>
      <SosButton size="glove" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.x2,
    paddingRight: SPACE.x3,
    borderBottomWidth: 2,
    borderBottomColor: colors.divider,
  },
  titles: { flex: 1, paddingRight: SPACE.x2 },
}));
