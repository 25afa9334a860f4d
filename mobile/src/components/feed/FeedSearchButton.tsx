import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SEARCH_FIELD_HEIGHT } from '@/components/ui/SearchField';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useFieldBoxStyles } from '@/components/ui/useFieldBoxStyles';
import { GUTTER, SPACE } from '@/theme/metrics';

/** Looks like the search field of the screen that it opens. */
export function FeedSearchButton(): ReactNode {
  const { t } = useTranslation();
  const boxStyles = useFieldBoxStyles();
  return (
    <Touchable
      label={t('feed.search.title')}
      onPress={() => router.push('/search')}
      style={[boxStyles.box, styles.box]}
    >
      <Icon name="search" size={18} color="textSubtle" />
      <Typography color="textSubtle" numberOfLines={1} style={styles.text}>
        {t('feed.search.field')}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: SEARCH_FIELD_HEIGHT,
    gap: SPACE.x2,
    marginHorizontal: GUTTER,
    marginTop: SPACE.x3,
    marginBottom: SPACE.x1,
    paddingHorizontal: SPACE.x3,
  },
  text: { flex: 1 },
});
