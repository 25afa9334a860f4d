import {
  createGridPath,
  getScreenPoint,
  decodeRideTrack,
  fitCamera,
  limitVertexCount,
  type RideView,
} from '@kelok/core';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';

import { createRoutePath } from '@/components/map/createSvgPath';
import { Figure } from '@/components/ui/Figure';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/hooks/useFormatter';
import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

import { useRouteFigures } from './useRouteFigures';

const ROUTE_HEIGHT_RATIO = 0.7;
const ROUTE_PADDING = 28;
const MAX_VERTEX_COUNT = 800;
const MIN_LARGE_FIGURE_WIDTH = 340;

function PosterRoute({ view, width }: Pick<RidePosterProps, 'view' | 'width'>): ReactNode {
  const { colors } = useTheme();
  const size = { width, height: Math.round(width * ROUTE_HEIGHT_RATIO) };
  const segments = limitVertexCount(decodeRideTrack(view), MAX_VERTEX_COUNT);
  const positions = segments.flat();
  const camera = fitCamera(positions, {
    width: size.width - 2 * ROUTE_PADDING,
    height: size.height - 2 * ROUTE_PADDING,
  });
  if (!camera) return null;

  const ends = [...positions.slice(0, 1), ...positions.slice(-1)];
  return (
    <Svg {...size} aria-hidden>
      <Path d={createGridPath(camera, size, 28)} stroke={colors.onInk} strokeOpacity={0.06} />
      <G
        transform={`translate(${size.width / 2} ${size.height / 2})`}
        fill="none"
        stroke={colors.highlight}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={createRoutePath(segments, camera.center, camera.zoom)} strokeWidth={3.5} />
      </G>
      {ends.map((position, index) => {
        const { x, y } = getScreenPoint(position, camera, size);
        const fill = index === 0 ? colors.ink : colors.onInk;
        return (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={5}
            fill={fill}
            stroke={colors.onInk}
            strokeWidth={3}
          />
        );
      })}
    </Svg>
  );
}

interface RidePosterProps {
  title: string;
  view: RideView;
  width: number;
  ref: Ref<View>;
}

/** The image that a rider shares. Its corners are square, because chat apps drop transparency. */
export function RidePoster({ title, view, width, ref }: RidePosterProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const { distance, climb, bends } = useRouteFigures(view);
  const isNarrow = width < MIN_LARGE_FIGURE_WIDTH;
  return (
    <View ref={ref} collapsable={false} style={[styles.poster, { width }]}>
      <PosterRoute view={view} width={width} />
      <View style={styles.body}>
        <View style={styles.byline}>
          <Typography variant="eyebrow" color="onInkSubtle" style={styles.date}>
            {formatter.formatDate(view.startedAt, 'long')}
          </Typography>
          <Typography variant="eyebrow" color="highlight">
            {t('common.appName')}
          </Typography>
        </View>
        <Typography variant="heading" color="onInk" numberOfLines={3}>
          {title}
        </Typography>
        <View style={styles.figures}>
          {[distance, climb, bends].map(({ label, value, unit }) => (
            <View key={label} style={styles.column}>
              <Typography variant={isNarrow ? 'condensedLabel' : 'label'} color="onInkSubtle">
                {label}
              </Typography>
              <Figure
                isOnInk
                value={value}
                unit={unit}
                variant={isNarrow || value.length > 5 ? 'smallFigure' : 'figure'}
              />
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  poster: { backgroundColor: colors.ink },
  body: { paddingHorizontal: GUTTER, paddingVertical: SPACE.x4 },
  byline: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x3 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.x2,
    marginTop: SPACE.x2,
    paddingTop: SPACE.x3,
    borderTopWidth: 2,
    borderTopColor: colors.highlight,
  },
  date: { flex: 1 },
  column: { flexGrow: 1 },
}));
