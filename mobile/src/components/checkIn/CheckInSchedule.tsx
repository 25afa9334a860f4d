import { OVERDUE_DELAY_MS, REMINDER_LEAD_MS } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LockScreenNotice } from '@/components/safety/LockScreenNotice';
import { createRowStyle } from '@/components/ui/createRowStyle';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Typography } from '@/components/ui/Typography';
import { useEmergencyContacts } from '@/hooks/queries/useEmergencyContacts';
import { useFormatter } from '@/hooks/useFormatter';
import { createThemedStyles } from '@/theme/useTheme';

interface ScheduleRowProps {
  icon: IconName;
  timeMs: number;
  text: string;
}

function ScheduleRow({ icon, timeMs, text }: ScheduleRowProps): ReactNode {
  const formatter = useFormatter();
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.text}>
        <Typography variant="subheading">{formatter.formatDate(timeMs, 'time')}</Typography>
        <Typography>{text}</Typography>
      </View>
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
        <ScheduleRow
          icon="bell"
          timeMs={arriveByMs - REMINDER_LEAD_MS}
          text={t('checkIn.schedule.early')}
        />
        <ScheduleRow icon="flag" timeMs={arriveByMs} text={t('checkIn.schedule.due')} />
        <ScheduleRow
          icon="message-square"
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
  row: createRowStyle(colors),
  text: { flex: 1 },
}));
