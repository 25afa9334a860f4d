import type { ReminderStatus } from '@kelok/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/hooks/useFormatter';
import { createLocalDate } from '@/lib/calendarDates';
import { SPACE } from '@/theme/metrics';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';
import { createThemedStyles } from '@/theme/useTheme';

import { SERVICE_ICONS } from './serviceIcons';
import { useGarageTexts } from './useGarageTexts';

interface ReminderRowProps {
  motorcycleId: string;
  status: ReminderStatus;
}

export function ReminderRow({ motorcycleId, status }: ReminderRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const formatter = useFormatter();
  const { describeStatus, formatDistance, getWorkName } = useGarageTexts();
  const { reminder, urgency, dueOdometerKm, dueDate } = status;
  const title = describeStatus(status);
  const duePoints = [
    dueOdometerKm !== null && formatDistance(dueOdometerKm),
    dueDate !== null && formatter.formatDate(createLocalDate(dueDate), 'shortWithYear'),
  ];
  const caption = duePoints.filter(Boolean).join(' · ');
  return (
    <View style={styles.row}>
      <Touchable
        label={`${title}, ${caption}`}
        onPress={() => router.push(`/garage/${motorcycleId}/reminder?reminderId=${reminder.id}`)}
        style={styles.reminder}
      >
        {!isNarrow && (
          <IconTile icon={SERVICE_ICONS[reminder.kind]} isHighlighted={urgency === 'due'} />
        )}
        <View style={styles.text}>
          <Typography variant="bodyStrong">{title}</Typography>
          <ProgressBar label={title} progress={Math.min(1, Math.max(0, status.elapsedFraction))} />
          <Typography variant="caption" color="textSubtle">
            {caption}
          </Typography>
        </View>
      </Touchable>
      <IconButton
        icon="check"
        label={t('garage.reminder.markDone', { work: getWorkName(reminder) })}
        appearance={urgency === 'due' ? 'filled' : 'floating'}
        onPress={() => router.push(`/garage/${motorcycleId}/entry?reminderId=${reminder.id}`)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x3,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  reminder: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x3,
    paddingVertical: SPACE.x3,
  },
  text: { flex: 1, gap: SPACE.x1 },
}));
