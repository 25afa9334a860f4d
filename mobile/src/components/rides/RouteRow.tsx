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
  /** A line between the title and the caption. The distance then moves up, to give both room. */
  description?: string;
  caption: RouteCaption;
  onPress: () => void;
}

export function RouteRow({ route, description, caption, onPress }: RouteRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const distance = useFormatter().formatKilometers(route.distanceM);
  const { icon, text, color = 'textSubtle' } = caption;
  const labelParts = [route.title, `${distance} ${t('common.units.km')}`, description, text];
  const figure = <Figure variant="smallFigure" value={distance} unit={t('common.units.km')} />;
  return (
    <Touchable label={labelParts.filter(Boolean).join(', ')} onPress={onPress} style={styles.row}>
      <RouteOutline outline={route.outline} size={RIDE_OUTLINE_SIZE} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <Typography variant="subheading" numberOfLines={2} style={styles.text}>
            {route.title}
          </Typography>
          {!!description && figure}
        </View>
        {!!description && <Typography variant="caption">{description}</Typography>}
        <View style={styles.caption}>
          <Icon name={icon} size={13} color={color} />
          <Typography
            variant="caption"
            color={color}
            numberOfLines={description ? 1 : undefined}
            style={styles.text}
          >
            {text}
          </Typography>
        </View>
      </View>
      {!description && figure}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { ...createRowStyle(colors), paddingHorizontal: GUTTER },
  text: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x2 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x1 },
}));
