import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { PhotoImage } from '@/components/media/PhotoImage';
import type { GroupItem } from '@/lib/groups/pendingGroups';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

export const COVER_ASPECT_RATIO = 2.6;

/** Each has its bends in the middle, which is all that a square picture shows. */
const ROAD_PATHS = [
  'M-10 82H165C190 82 190 54 165 52L135 48C110 46 110 18 135 18H310',
  'M-10 24C60 24 80 76 118 76C152 76 140 26 172 26C215 26 220 78 310 70',
  'M-10 70C70 90 112 80 122 48C132 16 170 18 172 50C174 86 240 60 310 22',
];

interface GroupPictureProps {
  group: Pick<GroupItem, 'id' | 'coverUrl'>;
  /** Gives the size and the corners. */
  style: StyleProp<ViewStyle>;
}

/** The cover, or a road on ink for a group with none. Decorative: the name carries the label. */
export function GroupPicture({ group, style }: GroupPictureProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  if (group.coverUrl) return <PhotoImage photo={group.coverUrl} style={style} />;

  const path = ROAD_PATHS[group.id.charCodeAt(0) % ROAD_PATHS.length];
  return (
    <View aria-hidden style={[styles.ground, style]}>
      <View style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox="0 0 300 100" preserveAspectRatio="xMidYMid slice">
          <Path d={path} fill="none" stroke={colors.highlight} strokeWidth={8} />
          <Path d={path} fill="none" stroke={colors.ink} strokeWidth={0.8} strokeDasharray="5 5" />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ground: { overflow: 'hidden', backgroundColor: colors.ink },
  drawing: { position: 'absolute', inset: 0 },
}));
