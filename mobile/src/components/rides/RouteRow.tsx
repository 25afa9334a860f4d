import type { RideSummary } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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
  /** A line between the title and the caption. */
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
  return (
    <Touchable label={labelParts.filter(Boolean).join(', ')} onPress={onPress} style={styles.row}>
      <RouteOutline outline={route.outline} size={RIDE_OUTLINE_SIZE} />
      <View style={styles.text}>
        <Typography variant="subheading" numberOfLines={2}>
          {route.title}
        </Typography>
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
      <Figure variant="smallFigure" value={distance} unit={t('common.units.km')} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x3,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.x3,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  text: { flex: 1 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x1 },
}));
