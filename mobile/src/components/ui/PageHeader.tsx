import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { navigateBack } from '@/lib/navigateBack';
import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { IconButton } from './IconButton';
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
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.header, isRoot && styles.rootHeader]}>
      {!isRoot && <IconButton icon="arrow-left" label={t('common.back')} onPress={navigateBack} />}
      <View style={styles.titles}>
        <Typography variant="eyebrow" color="accent" numberOfLines={1}>
          {eyebrow}
        </Typography>
        <Typography variant={isRoot ? 'title' : 'heading'} role="heading" numberOfLines={2}>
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
