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

/** Sends an overdue alert of another rider, by which time all that was due before it has run. */
export async function waitForDispatcher(server) {
  const { submitAlert, getAlert } = await createAlertScenario(server);
  await submitAlert({ state: 'counting', ageMs: 130_000 });
  await expect
    .poll(async () => (await getAlert()).deliveries[0]?.state ?? 'pending')
    .not.toBe('pending');
}
