import { getScaleBar, type MapCamera } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/hooks/useFormatter';
import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export function ScaleBar({ camera }: { camera: MapCamera }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const { distanceM, width } = getScaleBar(camera);
  const label =
    distanceM < 1000
      ? `${formatter.formatNumber(distanceM)} ${t('common.units.m')}`
      : `${formatter.formatNumber(distanceM / 1000)} ${t('common.units.km')}`;
  return (
    <View aria-hidden style={styles.container}>
      <Typography variant="tab" color="textSubtle">
        {label}
      </Typography>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Bottom left is also where Google's logo is, so screens keep that corner of a map clear.
  container: { position: 'absolute', left: GUTTER, bottom: SPACE.x3, pointerEvents: 'none' },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.textSubtle },
}));
