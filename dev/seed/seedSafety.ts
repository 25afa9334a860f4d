import { randomUUID } from 'node:crypto';

import type { EmergencyContact } from '@kelok/core';
import type { ServerContext } from '@kelok/server/context';
import {
  insertAlertMessages,
  updateAlertMessages,
} from '@kelok/server/features/safety/alertMessageQueries';
import { insertAlert, updateAlert } from '@kelok/server/features/safety/alertQueries';
import { submitAlert } from '@kelok/server/features/safety/alertService';
import { addMinutes, milliseconds, subDays } from 'date-fns';

import { createAlertRequest, createEmergencyContact } from './factories/safety';
import type { SeededRiders } from './seedRiders';

async function seedResolvedAlert(
  { db, clock }: ServerContext,
  userId: string,
  contacts: readonly EmergencyContact[],
  { kind, ageDays }: { kind: 'sos' | 'overdue'; ageDays: number },
): Promise<void> {
  const alertId = randomUUID();
  const createdAt = subDays(clock.now(), ageDays);
  await insertAlert(db, {
    id: alertId,
    userId,
    kind,
    test: false,
    lat: 16.1875,
    lng: 108.1311,
    locatedAt: createdAt,
    utcOffsetMinutes: 420,
    state: 'sent',
    createdAt,
    dueAt: createdAt,
  });
  await updateAlert(db, alertId, {
    dispatchedAt: createdAt,
    resolvedAt: addMinutes(createdAt, 25),
  });
  for (const purpose of ['alert', 'resolution'] as const) {
    await insertAlertMessages(db, contacts, { alertId, purpose, nextAttemptAt: null });
  }
  await updateAlertMessages(db, { alertId }, { state: 'delivered', attemptCount: 1 });
}

export async function seedSafety(context: ServerContext, riders: SeededRiders): Promise<void> {
  const rider = riders.an_tren_deo;
  const contacts = [
    await createEmergencyContact(context, rider, {
      name: 'Mẹ',
      phoneE164: '+84912345678',
      language: 'vi',
    }),
    await createEmergencyContact(context, rider, {
      name: 'Aina Rahman',
      phoneE164: '+60123456789',
    }),
  ];
  await seedResolvedAlert(context, rider.id, contacts, { kind: 'sos', ageDays: 41 });
  await seedResolvedAlert(context, rider.id, contacts, { kind: 'overdue', ageDays: 20 });
  for (const request of [
    createAlertRequest({ test: true, ageMs: milliseconds({ days: 90, minutes: 200 }) }),
    createAlertRequest({
      kind: 'crash',
      state: 'cancelled',
      ageMs: milliseconds({ days: 6, minutes: 95 }),
    }),
  ]) {
    await submitAlert(context, rider.id, request);
  }
}
