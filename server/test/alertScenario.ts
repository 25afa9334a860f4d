import { randomUUID } from 'node:crypto';

import { alertEndpoints } from '@kelok/core';
import { expect } from 'vitest';

import { createAlertRequest, createEmergencyContact } from '../../dev/seed/factories/safety';
import { createUser } from '../../dev/seed/factories/users';

/** A rider with one contact, and the means to drive and read one alert. */
export async function createAlertScenario(
  { context, callApi, fakes },
  contactFields = {},
  userFields = {},
) {
  const user = await createUser(context, userFields);
  const contact = await createEmergencyContact(context, user, contactFields);
  const id = randomUUID();
  return {
    user,
    contact,
    submitAlert: async (fields) =>
      (await callApi(user, alertEndpoints.submit, { body: createAlertRequest({ id, ...fields }) }))
        .body,
    getAlert: async () =>
      (await callApi(user, alertEndpoints.list)).body.items.find((alert) => alert.id === id),
    listTexts: () => fakes.sms.listTexts(contact.phoneE164),
    listAttempts: () => fakes.sms.listAttempts(contact.phoneE164),
  };
}

/** Has a poll send an overdue alert of another rider, and waits until nothing else is due. */
export async function waitForDispatcher(server) {
  const { db, clock } = server.context;
  const { submitAlert } = await createAlertScenario(server);
  await submitAlert({ state: 'counting', ageMs: 130_000 });
  const listDueAlertIds = () =>
    db('safety_alerts')
      .where({ state: 'counting' })
      .where('dueAt', '<=', clock.now())
      .select('id')
      .union(db('alert_messages').where('nextAttemptAt', '<=', clock.now()).select('alertId'));
  await expect.poll(listDueAlertIds).toEqual([]);
}
