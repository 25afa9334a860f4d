import { isSmsSent, type AlertDelivery, type EmergencyContact } from '@kelok/core';

import type { LocalAlert } from './localAlert';

/** The span of the server's first three retries. */
const COMPOSER_DELAY_MS = 60_000;

export type AlertStatus =
  | 'sending'
  | 'sent'
  | 'retrying'
  | 'undelivered'
  | 'unreachable'
  | 'no_contacts'
  | 'daily_limit'
  | 'cancelling'
  | 'cancelUnconfirmed'
  | 'cancelled'
  | 'resolved';

export interface RecipientStatus extends AlertDelivery {
  needsComposer: boolean;
}

function isOverdue(alert: LocalAlert, nowMs: number): boolean {
  return nowMs - alert.stateChangedAtMs >= COMPOSER_DELAY_MS;
}

function getCancelStatus({ confirmedAtMs, hasRequestFailed, report }: LocalAlert): AlertStatus {
  if (confirmedAtMs === null) return hasRequestFailed ? 'cancelUnconfirmed' : 'cancelling';
  return report?.resolvedAt ? 'resolved' : 'cancelled';
}

/** For an alert whose countdown is over. */
export function getAlertStatus(alert: LocalAlert, nowMs: number): AlertStatus {
  const { state, report, hasRequestFailed } = alert;
  if (state === 'cancelled') return getCancelStatus(alert);
  if (report?.state === 'sent') return 'sent';
  if (report?.failureReason) return report.failureReason;
  if (hasRequestFailed) return 'unreachable';
  if (isOverdue(alert, nowMs)) return 'undelivered';
  return report?.state === 'failed' ? 'retrying' : 'sending';
}

function getDeliveries({ state, report }: LocalAlert): AlertDelivery[] {
  return (state === 'cancelled' ? report?.resolutionDeliveries : report?.deliveries) ?? [];
}

/** Everyone needs an alert. "I'm OK" is for those who got one, or may yet get one. */
function needsText(alert: LocalAlert, { phoneE164 }: EmergencyContact): boolean {
  if (alert.state !== 'cancelled') return true;
  return (
    getCancelStatus(alert) === 'cancelUnconfirmed' || alert.composedNumbers.includes(phoneE164)
  );
}

/** Joins the server's results with the phone's contacts, some of which the server may not have. */
export function listRecipientStatuses(
  alert: LocalAlert,
  contacts: readonly EmergencyContact[],
  nowMs: number,
): RecipientStatus[] {
  const deliveries = getDeliveries(alert);
  const isStalled = alert.hasRequestFailed || isOverdue(alert, nowMs);
  const isAwaitingServer = !isStalled && alert.confirmedAtMs === null;
  const unreportedContacts = contacts
    .filter((contact) => !deliveries.some(({ phoneE164 }) => phoneE164 === contact.phoneE164))
    .filter((contact) => needsText(alert, contact));
  return [
    ...deliveries.map((delivery) => ({
      ...delivery,
      needsComposer: isStalled && !isSmsSent(delivery.state),
    })),
    ...unreportedContacts.map((contact): RecipientStatus => ({
      ...contact,
      state: isAwaitingServer ? 'pending' : 'failed',
      needsComposer: !isAwaitingServer,
    })),
  ];
}
