import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export function FeedToolbar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.toolbar}>
      <Touchable
        label={t('feed.search.title')}
        onPress={() => router.push('/search')}
        style={styles.search}
      >
        <Icon name="search" size={18} color="textSubtle" />
        <Typography color="textSubtle" numberOfLines={1} style={styles.searchText}>
          {t('feed.search.field')}
        </Typography>
      </Touchable>
      <ActionButton
        label={t('feed.composer.title')}
        icon="plus"
        size="compact"
        onPress={() => router.push('/compose')}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    flexDirection: 'row',
    gap: SPACE.x2,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.x3,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  search: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x2,
    paddingHorizontal: SPACE.x3,
    borderRadius: CORNER.control,
    backgroundColor: colors.control,
  },
  searchText: { flex: 1 },
}));
