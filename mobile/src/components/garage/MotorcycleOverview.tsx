import { listReminderStatuses, MAX_REMINDER_COUNT } from '@kelok/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OutboxFailureNotice } from '@/components/outbox/OutboxFailureNotice';
import { ActionButton } from '@/components/ui/ActionButton';
import { Badge } from '@/components/ui/Badge';
import { createRowStyle } from '@/components/ui/createRowStyle';
import { Figure } from '@/components/ui/Figure';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useFirstOutboxEntry } from '@/hooks/useOutboxEntries';
import type { GarageMotorcycle } from '@/lib/garage/garageChanges';
import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { MotorcyclePicture } from './MotorcyclePicture';
import { OdometerSheet } from './OdometerSheet';
import { ReminderRow } from './ReminderRow';

/** All of a motorcycle's screen that is above its service entries. */
export function MotorcycleOverview({ motorcycle }: { motorcycle: GarageMotorcycle }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const outboxEntry = useFirstOutboxEntry(motorcycle.id);
  const statuses = listReminderStatuses(motorcycle, new Date(useNow(60_000)));
  const [isCorrecting, setIsCorrecting] = useState(false);
  return (
    <>
      <View>
        <MotorcyclePicture photo={motorcycle.photoUrl} style={styles.picture} />
        {outboxEntry && !outboxEntry.failure && (
          <View style={styles.badge}>
            <Badge tone="neutral" icon="upload-cloud" label={t('rides.waitingToUpload')} />
          </View>
        )}
      </View>
      {outboxEntry?.failure && (
        <View style={styles.failure}>
          <OutboxFailureNotice entry={outboxEntry} />
        </View>
      )}
      <View style={styles.odometer}>
        <View accessible style={styles.reading}>
          <Typography variant="label" color="textSubtle">
            {t('garage.odometer')}
          </Typography>
          <Figure
            variant="title"
            value={formatter.formatNumber(Math.floor(motorcycle.odometerKm))}
            unit={t('common.units.km')}
          />
        </View>
        <IconButton
          icon="edit-2"
          label={t('garage.correctOdometer')}
          appearance="floating"
          onPress={() => setIsCorrecting(true)}
        />
      </View>
      <Section title={t('garage.reminders')}>
        {statuses.map((status) => (
          <ReminderRow key={status.reminder.id} motorcycleId={motorcycle.id} status={status} />
        ))}
        {statuses.length < MAX_REMINDER_COUNT && (
          <ListRow
            icon="plus"
            label={t('garage.reminder.add')}
            description={statuses.length === 0 ? t('garage.reminder.addHint') : undefined}
            onPress={() => router.push(`/garage/${motorcycle.id}/reminder`)}
          />
        )}
      </Section>
      <Section title={t('garage.serviceLog')}>
        <ActionButton
          label={t('garage.entry.add')}
          icon="tool"
          onPress={() => router.push(`/garage/${motorcycle.id}/entry`)}
        />
      </Section>
      {isCorrecting && (
        <OdometerSheet motorcycle={motorcycle} onClose={() => setIsCorrecting(false)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picture: { width: '100%', aspectRatio: 16 / 9 },
  badge: { position: 'absolute', left: GUTTER, bottom: SPACE.x3 },
  failure: { paddingHorizontal: GUTTER, paddingTop: SPACE.x4 },
  odometer: { ...createRowStyle(colors), paddingHorizontal: GUTTER },
  reading: { flex: 1 },
}));
