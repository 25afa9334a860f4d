import { randomUUID } from 'node:crypto';

import { emergencyContactEndpoints } from '@kelok/core';
import { expect, test } from 'vitest';

import { createEmergencyContact } from '../../../../../dev/seed/factories/safety';
import { createUser } from '../../../../../dev/seed/factories/users';
import { startTestServer } from '../../../../test/startTestServer';

const { context, callApi } = await startTestServer();

function saveContact(user, fields = {}, contactId = randomUUID()) {
  const body = { name: 'Ibu', phoneE164: '+6281234567890', language: 'id', ...fields };
  return callApi(user, emergencyContactEndpoints.save, { params: { contactId }, body });
}

async function listContacts(user) {
  return (await callApi(user, emergencyContactEndpoints.list)).body.items;
}

test('replaces a contact that is saved again', async () => {
  const user = await createUser(context);
  const contact = await createEmergencyContact(context, user);

  await saveContact(user, { ...contact, name: 'Ibu' }, contact.id);

  expect(await listContacts(user)).toEqual([{ ...contact, name: 'Ibu' }]);
});

test('stores 5 of 7 concurrent contacts', async () => {
  const user = await createUser(context);

  await Promise.all(
    [...'1234567'].map((digit) => saveContact(user, { phoneE164: `+628123456789${digit}` })),
  );

  expect(await listContacts(user)).toHaveLength(5);
});

test('refuses a number that another contact has', async () => {
  const user = await createUser(context);
  await saveContact(user);

  expect((await saveContact(user)).body.code).toBe('contact_number_taken');
});

test.each(['081234567890', '+62812', '+6621234567', '+6281234567890 +66812345678'])(
  'refuses phoneE164 %j',
  async (phoneE164) => {
    const { body } = await saveContact(await createUser(context), { phoneE164 });

    expect(body.details.fields).toContain('phoneE164');
  },
);

test.each(['save', 'delete'])('does not let another rider %s a contact', async (operation) => {
  const owner = await createUser(context);
  const contact = await createEmergencyContact(context, owner);

  await callApi(await createUser(context), emergencyContactEndpoints[operation], {
    params: { contactId: contact.id },
    body: { ...contact, name: 'Changed' },
  });

  expect(await listContacts(owner)).toEqual([contact]);
});
