import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GUTTER, SPACE } from '@/theme/metrics';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';
import { createThemedStyles } from '@/theme/useTheme';

import { BackButton } from './BackButton';
import { Typography } from './Typography';

export interface PageHeaderProps {
  eyebrow: string;
  title: string;
  /** A root screen has no Back button and a larger title. */
  isRoot?: boolean;
  actions?: ReactNode;
}

export function PageHeader({
  eyebrow,
  title,
  isRoot = false,
  actions,
}: PageHeaderProps): ReactNode {
  const styles = useStyles();
  // On a narrow screen, the large title would wrap beside a tab's three actions.
  const hasLargeTitle = !useIsNarrowScreen() && isRoot;
  return (
    <View style={[styles.header, isRoot && styles.rootHeader]}>
      {!isRoot && <BackButton />}
      <View style={styles.titles}>
        <Typography variant="eyebrow" color="accent" numberOfLines={1}>
          {eyebrow}
        </Typography>
        <Typography variant={hasLargeTitle ? 'title' : 'heading'} role="heading" numberOfLines={2}>
          {title}
        </Typography>
      </View>
      {actions}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x1,
    paddingLeft: SPACE.x2,
    paddingRight: SPACE.x3,
    paddingTop: SPACE.x3,
    paddingBottom: SPACE.x2,
    borderBottomWidth: 2,
    borderBottomColor: colors.divider,
  },
  rootHeader: { paddingLeft: GUTTER },
  titles: { flex: 1 },
}));
