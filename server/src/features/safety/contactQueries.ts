import { emergencyContactSchema, type EmergencyContact } from '@kelok/core';
import type { Knex } from 'knex';

import { insertOnce } from '../../db/insertOnce';

export async function listContacts(db: Knex, userId: string): Promise<EmergencyContact[]> {
  return db('emergency_contacts')
    .where({ userId })
    .orderBy(['createdAt', 'id'])
    .select<EmergencyContact[]>(Object.keys(emergencyContactSchema.shape));
}

export async function upsertContact(
  db: Knex,
  userId: string,
  contact: EmergencyContact,
  now: Date,
): Promise<void> {
  const row = { ...contact, userId, createdAt: now };
  const isNew = await insertOnce(db, 'emergency_contacts', row, 'userId');
  if (!isNew) await db('emergency_contacts').where({ id: contact.id, userId }).update(contact);
}

export async function deleteContact(db: Knex, userId: string, contactId: string): Promise<void> {
  await db('emergency_contacts').where({ id: contactId, userId }).delete();
}
