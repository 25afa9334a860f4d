import type { MapRegion } from '@kelok/core';
import { useAssets } from 'expo-asset';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Typography } from '@/components/ui/Typography';
import type { MapRendererProps } from '@/device/MapRenderer';
import { useServices } from '@/hooks/useAppRuntime';
import { useFileUri } from '@/hooks/useFileUri';
import { createOverlayData } from '@/lib/maps/mapLibreOverlay';
import { getRegionPath } from '@/lib/maps/regionState';
import { LABEL_FONTS } from '@/lib/maps/style/createLabelLayers';
import { createOfflineStyle } from '@/lib/maps/style/createOfflineStyle';
import { FONT_ASSETS } from '@/theme/fontAssets';
import { MAP_COLORS } from '@/theme/mapColors';
import { SPACE } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

import { GridMap } from './GridMap';
import { ScaleBar } from './ScaleBar';

/** The renderer for a downloaded region. The grid stands in until its files are located. */
export function RegionMap({
  region,
  ...mapProps
}: MapRendererProps & { region: MapRegion }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const { OfflineMap } = useServices().maps;
  const regionUri = useFileUri(getRegionPath(region));
  const [fonts] = useAssets([FONT_ASSETS[LABEL_FONTS.latin], FONT_ASSETS[LABEL_FONTS.thai]]);
  const latinFontUri = fonts?.[0]?.localUri;
  const thaiFontUri = fonts?.[1]?.localUri;
  if (!regionUri || !latinFontUri || !thaiFontUri) return <GridMap {...mapProps} />;

  const { lines, circles, ...rendererProps } = mapProps;
  return (
    <>
      <OfflineMap
        {...rendererProps}
        mapStyle={createOfflineStyle({ regionUri, latinFontUri, thaiFontUri }, MAP_COLORS[scheme])}
        overlay={createOverlayData(lines, circles, colors.card)}
      />
      <ScaleBar camera={mapProps.camera} />
      <Typography variant="tab" color="textSubtle" allowFontScaling={false} style={styles.credit}>
        {t('maps.credit')}
      </Typography>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACE.x2,
    borderTopLeftRadius: SPACE.x1,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
}));
