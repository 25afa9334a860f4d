import type { StatusAppearance } from '@/components/ui/StatusCard';
import type { CheckInStatus } from '@/lib/checkIn/localCheckIn';
import type { LinkStatus } from '@/lib/checkIn/TrackingLinkManager';

export const CHECK_IN_APPEARANCES: Record<CheckInStatus, StatusAppearance> = {
  arming: { icon: null, tone: 'info' },
  notArmed: { icon: 'wifi-off', tone: 'error' },
  armed: { icon: 'shield', tone: 'success' },
  due: { icon: 'bell', tone: 'warning' },
  overdue: { icon: 'alert-triangle', tone: 'error' },
  confirming: { icon: null, tone: 'info' },
  unconfirmed: { icon: 'wifi-off', tone: 'warning' },
  resolved: { icon: 'smile', tone: 'success' },
};

export const LINK_APPEARANCES: Record<LinkStatus, StatusAppearance> = {
  off: { icon: 'share-2', tone: 'neutral' },
  on: { icon: 'radio', tone: 'info' },
  ending: { icon: null, tone: 'warning' },
};
