import { formatPhoneNumber, type AlertDelivery } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { createRowStyle } from '@/components/ui/createRowStyle';
import { Typography } from '@/components/ui/Typography';
import { createThemedStyles } from '@/theme/useTheme';

const BADGES = {
  pending: { tone: 'info', icon: 'send' },
  queued: { tone: 'warning', icon: 'clock' },
  sent: { tone: 'success', icon: 'check' },
  delivered: { tone: 'success', icon: 'check-circle' },
  failed: { tone: 'error', icon: 'x' },
} as const;

export function DeliveryRow({
  delivery: { name, phoneE164, state },
}: {
  delivery: AlertDelivery;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const stateText = t(`safety.smsStates.${state}`);
  return (
    <View accessible role="group" aria-label={`${name}: ${stateText}`} style={styles.row}>
      <View style={styles.text}>
        <Typography variant="bodyStrong" numberOfLines={2}>
          {name}
        </Typography>
        <Typography variant="caption" color="textSubtle">
          {formatPhoneNumber(phoneE164)}
        </Typography>
      </View>
      <Badge {...BADGES[state]} label={stateText} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: createRowStyle(colors),
  text: { flex: 1 },
}));
