import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { TONES, type Tone } from '@/components/ui/Notice';
import { Typography } from '@/components/ui/Typography';
import type { AlertStatus } from '@/lib/safety/alertStatus';
import { CORNER, SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

/** A null icon stands for a spinner. */
const APPEARANCES: Record<AlertStatus, { icon: IconName | null; tone: Tone }> = {
  sending: { icon: null, tone: 'info' },
  sent: { icon: 'check', tone: 'success' },
  retrying: { icon: null, tone: 'error' },
  undelivered: { icon: 'alert-triangle', tone: 'error' },
  unreachable: { icon: 'wifi-off', tone: 'error' },
  no_contacts: { icon: 'user-x', tone: 'error' },
  daily_limit: { icon: 'alert-triangle', tone: 'error' },
  cancelling: { icon: null, tone: 'info' },
  cancelUnconfirmed: { icon: 'wifi-off', tone: 'warning' },
  cancelled: { icon: 'check', tone: 'success' },
  resolved: { icon: 'smile', tone: 'success' },
};

export function AlertStatusHeader({ status }: { status: AlertStatus }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, tone } = APPEARANCES[status];
  const { surface, content } = TONES[tone];
  return (
    <View aria-live="assertive" style={[styles.header, { backgroundColor: colors[surface] }]}>
      <View style={styles.titleRow}>
        {icon ? (
          <Icon name={icon} size={28} color={content} />
        ) : (
          <ActivityIndicator color={colors[content]} />
        )}
        <Typography variant="heading" role="heading" style={styles.title}>
          {t(`safety.status.${status}.title`)}
        </Typography>
      </View>
      <Typography>{t(`safety.status.${status}.message`)}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.x1, padding: SPACE.x4, borderRadius: CORNER.card },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x3 },
  title: { flex: 1 },
});
