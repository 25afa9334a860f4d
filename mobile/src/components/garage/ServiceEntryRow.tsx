import type { ServiceEntry } from '@kelok/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createRowStyle } from '@/components/ui/createRowStyle';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/hooks/useFormatter';
import { createLocalDate } from '@/lib/calendarDates';
import { GUTTER, SPACE } from '@/theme/metrics';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';
import { createThemedStyles } from '@/theme/useTheme';

import { SERVICE_ICONS } from './serviceIcons';
import { useGarageTexts } from './useGarageTexts';

interface ServiceEntryRowProps {
  motorcycleId: string;
  entry: ServiceEntry;
}

export function ServiceEntryRow({ motorcycleId, entry }: ServiceEntryRowProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const formatter = useFormatter();
  const { formatDistance, getWorkName } = useGarageTexts();
  const date = formatter.formatDate(createLocalDate(entry.date), 'shortWithYear');
  const caption = `${date} · ${formatDistance(entry.odometerKm)}`;
  const details = entry.kind === 'other' ? '' : entry.description;
  const cost =
    entry.costMinor === null ? '' : formatter.formatPrice(entry.costMinor, entry.currency);
  return (
    <Touchable
      label={[getWorkName(entry), details, caption, cost].filter(Boolean).join(', ')}
      onPress={() => router.push(`/garage/${motorcycleId}/entry?entryId=${entry.id}`)}
      style={styles.row}
    >
      {!isNarrow && <IconTile icon={SERVICE_ICONS[entry.kind]} />}
      <View style={styles.text}>
        <View style={styles.heading}>
          <Typography variant="bodyStrong" style={styles.workName}>
            {getWorkName(entry)}
          </Typography>
          {cost !== '' && <Typography variant="subheading">{cost}</Typography>}
        </View>
        {details !== '' && <Typography variant="caption">{details}</Typography>}
        <Typography variant="caption" color="textSubtle">
          {caption}
        </Typography>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { ...createRowStyle(colors), marginHorizontal: GUTTER },
  text: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE.x2,
  },
  workName: { flexGrow: 1, flexBasis: '45%' },
}));
