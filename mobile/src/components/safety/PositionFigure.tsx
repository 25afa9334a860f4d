import { formatCoordinates, type AlertPosition } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useDayLabel } from '@/hooks/useDayLabel';
import { useFormatter } from '@/hooks/useFormatter';

/** Large enough to read out to an ambulance dispatcher. */
export function PositionFigure({ position }: { position: AlertPosition }): ReactNode {
  const { t } = useTranslation();
  const day = useDayLabel(new Date(position.locatedAtMs).toISOString());
  const time = useFormatter().formatDate(position.locatedAtMs, 'time');
  return (
    <View>
      <Typography variant="label" color="textSubtle">
        {`${t('safety.yourPosition')} · ${day} ${time}`}
      </Typography>
      <Typography variant="smallFigure" selectable>
        {formatCoordinates(position)}
      </Typography>
    </View>
  );
}
