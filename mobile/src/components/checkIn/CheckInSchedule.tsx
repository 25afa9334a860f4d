import { OVERDUE_DELAY_MS, REMINDER_LEAD_MS } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LockScreenNotice } from '@/components/safety/LockScreenNotice';
import { Typography } from '@/components/ui/Typography';
import { useEmergencyContacts } from '@/hooks/queries/useEmergencyContacts';
import { useFormatter } from '@/hooks/useFormatter';
import { SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

function ScheduleRow({ timeMs, text }: { timeMs: number; text: string }): ReactNode {
  const formatter = useFormatter();
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <Typography variant="subheading" style={styles.time}>
        {formatter.formatDate(timeMs, 'time')}
      </Typography>
      <Typography style={styles.text}>{text}</Typography>
    </View>
  );
}

/** What will happen and when, for a check-in that is planned or armed. */
export function CheckInSchedule({ arriveByMs }: { arriveByMs: number }): ReactNode {
  const { t } = useTranslation();
  const names = (useEmergencyContacts() ?? []).map(({ name }) => name).join(', ');
  return (
    <>
      <LockScreenNotice message={t('checkIn.notificationsOff')} />
      <View>
        <ScheduleRow timeMs={arriveByMs - REMINDER_LEAD_MS} text={t('checkIn.schedule.early')} />
        <ScheduleRow timeMs={arriveByMs} text={t('checkIn.schedule.due')} />
        <ScheduleRow
          timeMs={arriveByMs + OVERDUE_DELAY_MS}
          text={
            names ? t('checkIn.schedule.overdue', { names }) : t('safety.status.no_contacts.title')
          }
        />
      </View>
      <Typography variant="caption" color="textSubtle">
        {t('checkIn.schedule.note')}
      </Typography>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACE.x3,
    paddingVertical: SPACE.x3,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  time: { minWidth: 52 },
  text: { flex: 1 },
}));
