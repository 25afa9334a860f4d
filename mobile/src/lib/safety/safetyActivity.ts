import { isUnfinishedCheckIn } from '@/lib/checkIn/localCheckIn';
import type { AccountRuntime } from '@/lib/runtime/AccountRuntime';

import { findUnfinishedAlert } from './localAlert';

/** True while an alert, a check-in or a tracking link would go on without the phone. */
export function hasSafetyActivity({ safety, tracking }: AccountRuntime): boolean {
  return (
    !!findUnfinishedAlert(safety.alerts.listAlerts()) ||
    isUnfinishedCheckIn(tracking.checkIn.getValue()) ||
    tracking.link.getValue() !== null
  );
}

/** Resolves once each unconfirmed change has had an attempt, and the reminders are scheduled. */
export async function flushSafetyActivity({ safety, tracking }: AccountRuntime): Promise<void> {
  await Promise.all([safety.flushRequests(), tracking.flushRequests()]);
  await tracking.reminders.reschedule();
}

/** Returns whether the server has confirmed the end of everything. */
export async function endSafetyActivity(accountRuntime: AccountRuntime): Promise<boolean> {
  const { safety, tracking } = accountRuntime;
  for (const { id } of safety.alerts.listAlerts()) safety.alerts.cancelAlert(id);
  tracking.checkIn.endCheckIn('cancelled');
  tracking.link.endLink('revoked');
  await flushSafetyActivity(accountRuntime);
  return !hasSafetyActivity(accountRuntime);
}
