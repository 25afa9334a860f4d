import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Typography } from '@/components/ui/Typography';
import { CORNER, GUTTER } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

/** The start and three cubic curves of the S-bend, in fractions of the drawing's size. */
const ROAD_POINTS = [
  [1.2, 0.05],
  [0.74, 0.08],
  [0.25, 0.17],
  [0.25, 0.36],
  [0.25, 0.55],
  [0.78, 0.53],
  [0.78, 0.71],
  [0.78, 0.88],
  [0.5, 0.95],
  [0.3, 1.13],
] as const;

/** The path is scaled instead of the SVG, which would distort the road's width. */
function RoadIllustration(): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [start, ...curvePoints] = ROAD_POINTS.map(([x, y]) => `${x * width},${y * height}`);
  const path = `M${start} C${curvePoints.join(' ')}`;
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={styles.road}
    >
      <Svg width={width} height={height}>
        <Path d={path} fill="none" stroke={colors.highlight} strokeWidth={26} />
        <Path
          d={path}
          fill="none"
          stroke={colors.ink}
          strokeWidth={2.5}
          strokeDasharray="9 10"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

/** Grows into the height that the form leaves free. */
export function WelcomeHero(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <RoadIllustration />
      <View style={styles.text}>
        <Typography variant="eyebrow" color="highlight">
          {t('auth.welcome.eyebrow')}
        </Typography>
        <Typography variant="title" color="onInk" role="heading" style={styles.name}>
          {t('common.appName')}
        </Typography>
        <Typography color="onInkSubtle">{t('auth.welcome.tagline')}</Typography>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    flexGrow: 1,
    minHeight: 190,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: CORNER.sheet,
    backgroundColor: colors.ink,
  },
  road: { position: 'absolute', top: 0, right: 0, bottom: 0, width: '36%' },
  text: { width: '66%', paddingLeft: GUTTER, paddingVertical: GUTTER },
  name: { fontSize: 52, lineHeight: 70 },
}));
