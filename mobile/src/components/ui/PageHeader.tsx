import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { BackButton } from './BackButton';
import { Heading } from './Heading';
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
  const eyebrowText = (
    <Typography variant="eyebrow" color="accent" numberOfLines={2}>
      {eyebrow}
    </Typography>
  );

  if (isRoot) {
    // The eyebrow runs above the actions, because a tab's three would leave it half of the width.
    return (
      <View style={[styles.header, styles.rootHeader]}>
        {eyebrowText}
        <View style={styles.row}>
          <Heading variant="title" style={styles.text}>
            {title}
          </Heading>
          {actions}
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.header, styles.row]}>
      <BackButton />
      <View style={styles.text}>
        {eyebrowText}
        <Heading>{title}</Heading>
      </View>
      {actions}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    paddingLeft: SPACE.x2,
    paddingRight: SPACE.x3,
    paddingTop: SPACE.x3,
    paddingBottom: SPACE.x2,
    borderBottomWidth: 2,
    borderBottomColor: colors.divider,
  },
  rootHeader: { paddingLeft: GUTTER },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x1 },
  text: { flex: 1 },
}));
