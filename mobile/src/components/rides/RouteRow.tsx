import type { RideSummary } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createRowStyle } from '@/components/ui/createRowStyle';
import { Figure } from '@/components/ui/Figure';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/hooks/useFormatter';
import type { ColorRole } from '@/theme/colors';
import { GUTTER, SPACE } from '@/theme/metrics';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';
import { createThemedStyles } from '@/theme/useTheme';

import { RouteOutline } from './RouteOutline';

export const RIDE_OUTLINE_SIZE = 64;

export interface RouteCaption {
  icon: IconName;
  text: string;
  color?: ColorRole;
}

interface RouteRowProps {
  route: Pick<RideSummary, 'title' | 'outline' | 'distanceM'>;
  /** A line between the title and the caption. */
  description?: string;
  caption: RouteCaption;
  onPress: () => void;
}

/** The distance moves up beside the title for a description, and beneath it on a narrow screen. */
export function RouteRow({ route, description, caption, onPress }: RouteRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const distance = useFormatter().formatKilometers(route.distanceM);
  const { icon, text, color = 'textSubtle' } = caption;
  const labelParts = [route.title, `${distance} ${t('common.units.km')}`, description, text];
  const isNarrow = useIsNarrowScreen();
  const figure = (
    <Figure
      variant={isNarrow ? 'subheading' : 'smallFigure'}
      value={distance}
      unit={t('common.units.km')}
    />
  );
  return (
    <Touchable label={labelParts.filter(Boolean).join(', ')} onPress={onPress} style={styles.row}>
      <RouteOutline outline={route.outline} size={RIDE_OUTLINE_SIZE} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <Typography variant="subheading" numberOfLines={2} style={styles.text}>
            {route.title}
          </Typography>
          {!isNarrow && !!description && figure}
        </View>
        <View style={styles.details}>
          {isNarrow && figure}
          {!!description && <Typography variant="caption">{description}</Typography>}
        </View>
        <View style={styles.caption}>
          <Icon name={icon} size={13} color={color} />
          <Typography variant="caption" color={color} style={styles.text}>
            {text}
          </Typography>
        </View>
      </View>
      {!isNarrow && !description && figure}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { ...createRowStyle(colors), paddingHorizontal: GUTTER },
  text: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.x2 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x1 },
}));
