import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { navigateBack } from '@/lib/navigateBack';
import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { IconButton } from './IconButton';
import { Typography } from './Typography';

/** Below this width, the large title would wrap beside a tab's three actions. */
const MIN_LARGE_TITLE_WIDTH = 360;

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
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeTitle = useWindowDimensions().width >= MIN_LARGE_TITLE_WIDTH && isRoot;
  return (
    <View style={[styles.header, isRoot && styles.rootHeader]}>
      {!isRoot && <IconButton icon="arrow-left" label={t('common.back')} onPress={navigateBack} />}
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
