import { formatCoordinates, type SafetyAlert } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/Notice';
import { Typography } from '@/components/ui/Typography';
import { useDayLabel } from '@/hooks/useDayLabel';
import { useFormatter } from '@/hooks/useFormatter';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

const KIND_ICONS: Record<SafetyAlert['kind'], IconName> = {
  crash: 'activity',
  sos: 'radio',
  overdue: 'clock',
};
const STATE_TONES: Record<SafetyAlert['state'] | 'test', Tone> = {
  test: 'info',
  counting: 'warning',
  cancelled: 'neutral',
  sending: 'warning',
  sent: 'success',
  failed: 'error',
};

export function AlertHistoryRow({ alert }: { alert: SafetyAlert }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const { kind, lat, lng, createdAt, resolvedAt, failureReason } = alert;
  const state = alert.test ? 'test' : alert.state;
  const summaryLines = [
    `${useDayLabel(createdAt)} · ${formatter.formatDate(createdAt, 'time')}`,
    lat === null || lng === null ? t('safety.history.noPosition') : formatCoordinates({ lat, lng }),
  ];
  const resultLines = [
    ...alert.deliveries.map(
      (delivery) => `${delivery.name} · ${t(`safety.smsStates.${delivery.state}`)}`,
    ),
    ...(failureReason ? [t(`safety.status.${failureReason}.title`)] : []),
    ...(resolvedAt
      ? [t('safety.history.resolved', { time: formatter.formatDate(resolvedAt, 'time') })]
      : []),
  ];
  return (
    <View accessible style={styles.row}>
      <View style={styles.tile}>
        <Icon name={KIND_ICONS[kind]} size={20} color="highlight" />
      </View>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Typography variant="subheading">{t(`safety.kinds.${kind}`)}</Typography>
          <Badge tone={STATE_TONES[state]} label={t(`safety.history.states.${state}`)} />
        </View>
        <Typography variant="caption" color="textSubtle">
          {summaryLines.join('\n')}
        </Typography>
        {resultLines.length > 0 && (
          <View style={styles.results}>
            <Typography variant="caption">{resultLines.join('\n')}</Typography>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: SPACE.x3,
    marginHorizontal: GUTTER,
    paddingVertical: SPACE.x4,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
    backgroundColor: colors.ink,
  },
  text: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.x1,
  },
  results: {
    marginTop: SPACE.x2,
    paddingLeft: SPACE.x3,
    borderLeftWidth: 2,
    borderLeftColor: colors.divider,
  },
}));
