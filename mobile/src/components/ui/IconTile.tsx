import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';

export const ICON_TILE_SIZE = 44;

interface IconTileProps {
  icon: IconName;
  isHighlighted?: boolean;
}

/** The picture of a row that has no photo. */
export function IconTile({ icon, isHighlighted = false }: IconTileProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, isHighlighted && styles.highlighted]}>
      <Icon name={icon} size={20} color={isHighlighted ? 'onHighlight' : 'textSubtle'} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
    backgroundColor: colors.control,
  },
  highlighted: { backgroundColor: colors.highlight },
}));
