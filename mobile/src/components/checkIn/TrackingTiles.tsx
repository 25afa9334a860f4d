import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TONES } from '@/components/ui/Notice';
import { StatusIcon, type StatusAppearance } from '@/components/ui/StatusCard';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useCheckIn, useTrackingLink } from '@/hooks/queries/useCheckIn';
import { useFormatter } from '@/hooks/useFormatter';
import { getLinkStatus } from '@/lib/checkIn/TrackingLinkManager';
import { GUTTER, SPACE, TARGET_SIZE } from '@/theme/metrics';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

import { CHECK_IN_APPEARANCES, LINK_APPEARANCES } from './statusAppearances';

interface TileContent extends StatusAppearance {
  label: string;
  value: string;
  onPress: () => void;
}

interface TileProps extends TileContent {
  isCompact: boolean;
}

function Tile({ icon, tone, label, value, onPress, isCompact }: TileProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const { surface, content } = TONES[tone];
  const tint = tone !== 'neutral' && { backgroundColor: colors[surface] };
  return (
    <Touchable
      label={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.tile, isCompact && styles.compact, tint]}
    >
      <Typography variant={isNarrow ? 'condensedLabel' : 'label'} color="textSubtle">
        {label}
      </Typography>
      <View style={styles.valueRow}>
        <StatusIcon icon={icon} tone={tone} size={17} />
        <Typography
          variant="subheading"
          color={content}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.value}
        >
          {value}
        </Typography>
      </View>
    </Touchable>
  );
}

function useCheckInTile(): TileContent {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const checkIn = useCheckIn();
  const action = { label: t('checkIn.title'), onPress: () => router.push('/check-in') };
  if (!checkIn) return { ...action, icon: 'clock', tone: 'neutral', value: t('checkIn.off') };
  const time = formatter.formatDate(checkIn.arriveByMs, 'time');
  const value = t(`checkIn.status.${checkIn.status}.summary`, { time });
  return { ...action, ...CHECK_IN_APPEARANCES[checkIn.status], value };
}

function useLinkTile(): TileContent {
  const { t } = useTranslation();
  const status = getLinkStatus(useTrackingLink());
  return {
    ...LINK_APPEARANCES[status],
    label: t('checkIn.link.title'),
    value: t(`checkIn.link.${status}.summary`),
    onPress: () => router.push('/live-link'),
  };
}

export function TrackingTiles({ direction }: { direction: 'row' | 'column' }): ReactNode {
  const styles = useStyles();
  const checkInTile = useCheckInTile();
  const linkTile = useLinkTile();
  const isCompact = useIsNarrowScreen() && direction === 'column';
  return (
    <View style={styles[direction]}>
      <Tile {...checkInTile} isCompact={isCompact} />
      <Tile {...linkTile} isCompact={isCompact} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // As wide as the figure beneath it, unless its text needs more.
  column: { minWidth: '33.4%', maxWidth: '50%' },
  // The margin hides the first tile's left rule.
  row: { flex: 1, flexDirection: 'row', marginLeft: -1 },
  tile: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TARGET_SIZE.glove,
    paddingLeft: GUTTER,
    paddingRight: SPACE.x2,
    borderLeftWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  compact: { paddingLeft: SPACE.x3 },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  value: { flexShrink: 1 },
}));
