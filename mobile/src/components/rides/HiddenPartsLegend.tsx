import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { MAP_LINE_WIDTH } from '@/device/MapRenderer';
import { CORNER, GUTTER, SPACE, TARGET_SIZE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export function HiddenPartsLegend(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      label={`${t('rides.hiddenParts')}, ${t('rides.zones.title')}`}
      onPress={() => router.push('/settings/privacy-zones')}
      style={styles.legend}
    >
      <View style={styles.swatch} />
      <Typography variant="caption" color="textSubtle" style={styles.text}>
        {t('rides.hiddenParts')}
      </Typography>
      <Icon name="chevron-right" size={16} color="textSubtle" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x2,
    minHeight: TARGET_SIZE.finger,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.x2,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  swatch: {
    width: SPACE.x6,
    height: MAP_LINE_WIDTH,
    borderRadius: CORNER.pill,
    backgroundColor: colors.controlBorder,
  },
  text: { flex: 1 },
}));
