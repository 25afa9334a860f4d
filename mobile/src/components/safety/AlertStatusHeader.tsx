import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard, type StatusAppearance } from '@/components/ui/StatusCard';
import type { AlertStatus } from '@/lib/safety/alertStatus';

const APPEARANCES: Record<AlertStatus, StatusAppearance> = {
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
  return (
    <StatusCard
      {...APPEARANCES[status]}
      title={t(`safety.status.${status}.title`)}
      message={t(`safety.status.${status}.message`)}
    />
  );
}
